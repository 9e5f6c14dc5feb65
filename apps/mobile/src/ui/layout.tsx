import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { internStyle } from './intern-style';
import { useTheme, type ColorName } from './theme';
import { radii, type Radius, type Space } from './tokens';

export interface BoxStyleProps {
  direction?: 'row' | 'column';
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  flex?: boolean;
  /** May become narrower than its content, so that its text wraps inside a Row. */
  shrink?: boolean;
  background?: ColorName;
  border?: ColorName;
  radius?: Radius;
}

/** Splits `props` into the style that its layout props describe and the remaining props. */
export function useBoxStyle<Props extends BoxStyleProps>(props: Props) {
  const { colors } = useTheme();
  const {
    direction,
    gap,
    padding,
    paddingX,
    paddingY,
    align,
    justify,
    wrap,
    flex,
    shrink,
    background,
    border,
    radius,
    ...otherProps
  } = props;
  const boxStyle: ViewStyle = {
    flexDirection: direction,
    gap,
    paddingHorizontal: paddingX ?? padding,
    paddingVertical: paddingY ?? padding,
    alignItems: align ?? (direction === 'row' ? 'center' : undefined),
    justifyContent: justify,
    ...(wrap && { flexWrap: 'wrap' }),
    ...(flex && { flex: 1 }),
    ...(shrink && { flexShrink: 1 }),
    ...(background && { backgroundColor: colors[background] }),
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
    ...(radius && { borderRadius: radii[radius] }),
  };
  return [internStyle(boxStyle), otherProps] as const;
}

type BoxProps = BoxStyleProps & ViewProps;

export function Stack({ style, ...props }: BoxProps) {
  const [boxStyle, viewProps] = useBoxStyle(props);
  return <View {...viewProps} style={[boxStyle, style]} />;
}

export function Row(props: BoxProps) {
  return <Stack direction="row" {...props} />;
}

/** A rounded box: outlined by default, filled when `background` is set. */
export function Card(props: BoxProps) {
  return (
    <Stack padding={16} gap={8} radius="medium" border={props.background ? undefined : 'border'} {...props} />
  );
}

/** A hairline, or with `band` the 8-point gap between sections. */
export function Divider({ band, vertical }: { band?: boolean; vertical?: boolean }) {
  const thickness = band ? 8 : StyleSheet.hairlineWidth;
  return (
    <Stack
      background={band ? 'surface' : 'border'}
      style={vertical ? { width: thickness } : { height: thickness }}
    />
  );
}
