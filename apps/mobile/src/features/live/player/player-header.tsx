import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Row, Stack } from '../../../ui/layout';
import { useUiStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { GUTTER } from '../../../ui/tokens';
import { useGoBack } from '../../../ui/use-go-back';
import type { LiveState } from '../queries';
import { StatusBadge } from '../status-badge';
import { useLiveStrings } from '../strings';
import { ViewerCount } from '../viewer-count';

/** `children` are the video's controls. */
export function PlayerHeader({ state, children }: { state: LiveState; children: ReactNode }) {
  const t = useLiveStrings();
  const tUi = useUiStrings();
  const goBack = useGoBack();
  const isLive = state.status === 'live';
  return (
    <Stack style={{ paddingLeft: GUTTER, paddingRight: 8 }}>
      <Row gap={8}>
        <Stack padding={8} radius="full" background="brand" border="onScrim">
          <Icon icon={MicVocal} size={22} color="onBrand" />
        </Stack>
        <Stack flex>
          <Text heading={1} bold color="onScrim" numberOfLines={1}>
            {state.title}
          </Text>
          <Text variant="small" color="onScrim" numberOfLines={1}>
            {state.hostName}
          </Text>
        </Stack>
        <IconButton icon={X} color="onScrim" label={tUi('close')} onPress={goBack} />
      </Row>
      <Row>
        <Row flex wrap gap={4}>
          {state.videoUrl !== null && <StatusBadge status={isLive ? 'live' : 'ended'} />}
          {isLive && <ViewerCount streamId={state.id} />}
        </Row>
        {children}
      </Row>
      {isLive && state.notice !== '' && (
        <Row
          aria-live="polite"
          gap={8}
          paddingX={12}
          paddingY={8}
          radius="medium"
          background="scrim"
          style={{ marginRight: 8 }}
        >
          <Icon icon={Megaphone} size={16} color="onScrim" label={t('notice')} />
          <Text flex variant="small" color="onScrim">
            {state.notice}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
