import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';
import { HEADER_HEIGHT } from './tokens';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
  /** Replaces the title. */
  children?: ReactNode;
}

export function Header({ title, actions, onBack, children }: HeaderProps) {
  const t = useUiStrings();
  return (
    <Row paddingX={4} style={{ minHeight: HEADER_HEIGHT }}>
      {onBack && <IconButton icon={ChevronLeft} size={28} label={t('back')} onPress={onBack} />}
      <Stack flex style={{ paddingLeft: onBack ? 0 : 12, paddingRight: actions ? 4 : 12 }}>
        {children ?? (
          <Text variant={onBack ? 'subtitle' : 'title'} heading={1} numberOfLines={1}>
            {title}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}
