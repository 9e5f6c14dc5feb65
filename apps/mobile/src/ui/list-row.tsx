import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row, Stack } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import type { ColorName } from './theme';

const rowLayout = { direction: 'row', gap: 12, paddingY: 8, style: { minHeight: 56 } } as const;

interface ListRowProps {
  title: string;
  /** Follows the title, and wraps below it, so that the description keeps its width. */
  badge?: ReactNode;
  description?: string;
  /** Muted text before the chevron, such as the current setting. */
  value?: string;
  icon?: IconComponent;
  color?: ColorName;
  leading?: ReactNode;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  opensView?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  badge,
  description,
  value,
  icon,
  color,
  leading,
  trailing,
  opensView,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={color ?? 'textMuted'} />}
      {leading}
      <Stack flex gap={2}>
        <Row wrap justify="space-between" gap={4}>
          <Text color={color}>{title}</Text>
          {badge}
        </Row>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Stack>
      {value !== undefined && (
        <Text color="textMuted" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <Stack {...rowLayout}>{content}</Stack>;
  return (
    <Pressable {...rowLayout} opensView={opensView} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} size={20} color="outline" />
    </Pressable>
  );
}
