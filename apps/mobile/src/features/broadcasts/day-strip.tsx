import { getDayParts, type Day } from '@mall/core/time/kst';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useBroadcastStrings } from './strings';

interface DayStripProps {
  days: Day[];
  today: Day;
  value: Day;
  onChange: (day: Day) => void;
}

/** Keeps the selected day in the middle. */
export function DayStrip({ days, today, value, onChange }: DayStripProps) {
  const t = useBroadcastStrings();
  const format = useFormat();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollX = (contentWidth * (days.indexOf(value) + 0.5)) / days.length - viewportWidth / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, scrollX), animated: false });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={t('day')} padding={8}>
        {days.map((day) => {
          const isSelected = day === value;
          const weekdayColor = day === today ? 'brand' : 'textMuted';
          return (
            <Pressable
              key={day}
              role="radio"
              aria-checked={isSelected}
              aria-label={day === today ? `${t('today')}, ${format.day(day)}` : format.day(day)}
              onPress={() => onChange(day)}
              align="center"
              padding={4}
              radius="medium"
              background={isSelected ? 'brand' : undefined}
              style={styles.day}
            >
              <Text variant="small" bold={day === today} color={isSelected ? 'onBrand' : weekdayColor}>
                {day === today ? t('today') : format.weekday(day)}
              </Text>
              <Text variant="subtitle" tabular color={isSelected ? 'onBrand' : 'text'}>
                {getDayParts(day).day}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 }, day: { minWidth: 52 } });
