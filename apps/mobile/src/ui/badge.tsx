import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'brand' | 'warning' | 'sale' | 'overlay';

export const toneColors: Record<Tone, { text: ColorName; background: ColorName }> = {
  neutral: { text: 'textMuted', background: 'surface' },
  brand: { text: 'brand', background: 'brandSoft' },
  warning: { text: 'warning', background: 'warningSoft' },
  sale: { text: 'background', background: 'sale' },
  overlay: { text: 'onScrim', background: 'scrim' },
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { text, background } = toneColors[tone];
  // The outer Row keeps the badge at its content's width inside a Stack.
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row shrink gap={4} paddingX={6} paddingY={2} radius="small" background={background}>
        {icon && <Icon icon={icon} size={14} color={text} strokeWidth={2.2} />}
        <Text variant="small" bold color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const MAX_SHOWN_COUNT = 99;

/** A count of unread or waiting items. Draws nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <Row
      justify="center"
      paddingX={4}
      radius="full"
      background="brand"
      style={{ minWidth: 20, minHeight: 20 }}
    >
      <Text variant="small" bold color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Row>
  );
}
