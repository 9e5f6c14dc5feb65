import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/api';
import { Icon, type IconComponent } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { useUiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { useTheme, type ColorName } from '../../ui/theme';
import type { Coupon } from './queries';
import { useCouponText } from './use-coupon-text';

const STUB_WIDTH = 96;
const NOTCH_SIZE = 16;

const stubColors = {
  primary: { background: 'brand', color: 'onBrand' },
  secondary: { background: 'brandSoft', color: 'brand' },
  muted: { background: 'surface', color: 'textMuted' },
} satisfies Record<string, { background: ColorName; color: ColorName }>;

export interface TicketStubProps {
  label: string;
  variant: keyof typeof stubColors;
  icon?: IconComponent;
  onPress?: () => void;
  loading?: boolean;
  /** Disables the stub while offline and shows the reason on it. */
  requiresNetwork?: boolean;
}

function TicketStub({ label, variant, icon, onPress, loading, requiresNetwork = false }: TicketStubProps) {
  const t = useUiStrings();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isBlockedOffline = requiresNetwork && !isOnline;
  const { background, color } = stubColors[isBlockedOffline ? 'muted' : variant];
  const content = (
    <>
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={20} color={color} />}
      <Text variant="small" bold align="center" color={color} maxFontSizeMultiplier={1.4}>
        {isBlockedOffline ? `${label}\n${t('needsNetwork')}` : label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <Stack background={background} style={styles.stub}>
        {content}
      </Stack>
    );
  return (
    <Pressable
      background={background}
      style={styles.stub}
      onPress={onPress}
      disabled={isBlockedOffline}
      aria-busy={loading}
    >
      {content}
    </Pressable>
  );
}

/** Dots rather than a dashed border, which iOS cannot draw on one side of a view. */
function Perforation() {
  return (
    <Stack aria-hidden align="center" justify="space-between" style={styles.perforation}>
      <Stack background="background" radius="full" style={styles.notch} />
      {Array.from({ length: 8 }, (_, index) => (
        <Stack key={index} background="background" radius="full" style={styles.dot} />
      ))}
      <Stack background="background" radius="full" style={styles.notch} />
    </Stack>
  );
}

interface CouponTicketProps {
  coupon: Coupon;
  badges?: ReactNode;
  stub?: TicketStubProps;
}

export function CouponTicket({ coupon, badges, stub }: CouponTicketProps) {
  const { describeDiscount, describeConditions, describeValidity } = useCouponText();
  const { background, color } = stubColors[stub?.variant === 'muted' ? 'muted' : 'secondary'];
  const validity = describeValidity(coupon);

  return (
    <Row
      role="group"
      aria-label={coupon.name}
      align="stretch"
      background={background}
      radius="medium"
      style={styles.ticket}
    >
      <Stack flex accessible gap={2} paddingX={16} paddingY={12}>
        <Row wrap gap={6}>
          <Text variant="title" color={color}>
            {describeDiscount(coupon)}
          </Text>
          {badges}
        </Row>
        <Text variant="caption" bold>
          {coupon.name}
        </Text>
        <Text variant="small" color="textMuted">
          {describeConditions(coupon)}
        </Text>
        {validity !== null && (
          <Text variant="small" color="textMuted">
            {validity}
          </Text>
        )}
      </Stack>
      {stub && <TicketStub {...stub} />}
      {stub && <Perforation />}
    </Row>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden' },
  stub: { width: STUB_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 8 },
  perforation: {
    position: 'absolute',
    top: -NOTCH_SIZE / 2,
    bottom: -NOTCH_SIZE / 2,
    right: STUB_WIDTH - NOTCH_SIZE / 2,
    pointerEvents: 'none',
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE },
  dot: { width: 4, height: 4 },
});
