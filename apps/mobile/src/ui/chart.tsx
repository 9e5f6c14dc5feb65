import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Button } from './button';
import { buildChartScale } from './chart-scale';
import { useFormat } from './format';
import { KeyValue } from './key-value';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';
import { useTheme } from './theme';

const PLOT_HEIGHT = 200;
// Half of an axis label's height, so that each label is centred on its grid line.
const PLOT_INSET = 16;

interface ChartPoint {
  label: string;
  value: number;
}

interface ChartProps {
  /** What the values are, for screen readers. */
  label: string;
  points: ChartPoint[];
  kind?: 'bar' | 'line';
  formatValue?: (value: number) => string;
}

interface PlotProps extends Pick<ChartProps, 'points' | 'kind'> {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Plot({ points, kind = 'bar', selectedIndex, onSelect }: PlotProps) {
  const format = useFormat();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { min, max, ticks } = buildChartScale(points.map((point) => point.value));
  const slotWidth = width / points.length;
  const barWidth = Math.min(slotWidth * 0.7, 40);
  const getX = (index: number) => (index + 0.5) * slotWidth;
  const getY = (value: number) => PLOT_INSET + ((max - value) / (max - min)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const linePoints = points.map((point, index) => `${getX(index)},${getY(point.value)}`).join(' ');

  return (
    <Row gap={8} align="flex-start">
      <Stack justify="space-between" align="flex-end" style={{ height: PLOT_HEIGHT }}>
        {ticks.map((tick) => (
          <Row key={tick} style={{ height: 2 * PLOT_INSET }}>
            <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
              {format.compactNumber(tick)}
            </Text>
          </Row>
        ))}
      </Stack>
      <Stack flex>
        <Row
          align="stretch"
          style={{ height: PLOT_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            {ticks.map((tick) => (
              <Line key={tick} x1={0} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            ))}
            {kind === 'bar' ? (
              points.map(({ value }, index) => (
                <Line
                  key={index}
                  x1={getX(index)}
                  x2={getX(index)}
                  y1={getY(0)}
                  y2={getY(value)}
                  stroke={colors.brand}
                  strokeWidth={barWidth}
                  opacity={index === selectedIndex ? 1 : 0.65}
                />
              ))
            ) : (
              <>
                <Polygon
                  points={`${getX(0)},${getY(0)} ${linePoints} ${getX(points.length - 1)},${getY(0)}`}
                  fill={colors.brand}
                  opacity={0.1}
                />
                <Polyline
                  points={linePoints}
                  fill="none"
                  stroke={colors.brand}
                  strokeWidth={2}
                  strokeLinejoin="round"
                />
                <Circle
                  cx={getX(selectedIndex)}
                  cy={getY(points[selectedIndex]?.value ?? 0)}
                  r={5}
                  fill={colors.brand}
                  stroke={colors.background}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
          {points.map((_, index) => (
            <View
              key={index}
              style={{ flex: 1 }}
              onTouchStart={() => onSelect(index)}
              onPointerEnter={() => onSelect(index)}
            />
          ))}
        </Row>
        <Row justify={points.length > 1 ? 'space-between' : 'center'} gap={8}>
          <Text variant="small" color="textMuted">
            {points[0]?.label}
          </Text>
          {points.length > 1 && (
            <Text variant="small" color="textMuted" align="right">
              {points.at(-1)?.label}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

/** One series. It reads out the point that is touched, at first the highest, and can show its values as a list. */
export function Chart({ label, points, kind, formatValue }: ChartProps) {
  const t = useUiStrings();
  const format = useFormat();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const [isList, setIsList] = useState(false);
  const values = points.map((point) => point.value);
  const selectedIndex =
    touchedIndex !== null && touchedIndex < points.length
      ? touchedIndex
      : values.indexOf(Math.max(...values));
  const selectedPoint = points[selectedIndex];
  const formatPoint = formatValue ?? format.number;
  if (!selectedPoint) return <Text color="textMuted">{t('noData')}</Text>;

  return (
    <Stack role="group" aria-label={label} gap={4}>
      <Row wrap justify="space-between">
        <Stack shrink>
          <Text variant="caption" color="textMuted">
            {selectedPoint.label}
          </Text>
          <Text variant="subtitle">{formatPoint(selectedPoint.value)}</Text>
        </Stack>
        <Button
          variant="text"
          size="small"
          label={t(isList ? 'showChart' : 'showValues')}
          onPress={() => setIsList(!isList)}
        />
      </Row>
      {isList ? (
        points.map((point, index) => (
          <KeyValue key={index} label={point.label} value={formatPoint(point.value)} />
        ))
      ) : (
        <View accessible role="img" aria-label={label}>
          <Plot points={points} kind={kind} selectedIndex={selectedIndex} onSelect={setTouchedIndex} />
        </View>
      )}
    </Stack>
  );
}
