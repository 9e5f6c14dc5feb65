import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';
import { HEADER_HEIGHT } from './tokens';

interface HeaderProps {
  title: string;
  /** Keeps `actions` beside a title that does not fit. By default they move to a second line. */
  truncateTitle?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  /** Replaces the title. */
  children?: ReactNode;
}

export function Header({ title, truncateTitle, actions, onBack, children }: HeaderProps) {
  const t = useUiStrings();
  const canWrap = !truncateTitle && children === undefined;
  return (
    <Row wrap={canWrap} justify="flex-end" paddingX={4}>
      <Row shrink style={{ flexGrow: 1, minHeight: HEADER_HEIGHT }}>
        {onBack && <IconButton icon={ChevronLeft} size={28} label={t('back')} opensView onPress={onBack} />}
        <Stack shrink style={{ flexGrow: 1, paddingLeft: onBack ? 0 : 12, paddingRight: actions ? 4 : 12 }}>
          {children ?? (
            <Text variant={onBack ? 'subtitle' : 'title'} heading={1} numberOfLines={1}>
              {title}
            </Text>
          )}
        </Stack>
      </Row>
      <Row>{actions}</Row>
    </Row>
  );
}
