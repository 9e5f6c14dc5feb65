import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import {
  addDays,
  getDayParts,
  getKstDay,
  getKstInstant,
  getKstMonthStart,
  type Day,
} from '@mall/core/time/kst';
import { getServerNow } from '../../platform/api';
import { useFormat } from '../format';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Pressable } from '../pressable';
import { Text } from '../text';
import { TOUCH_TARGET } from '../tokens';
import { useFormStrings } from './strings';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// Every month has six rows, so that the month buttons stay under the finger.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

function getFirstDayOfMonth(day: Day, monthOffset = 0): Day {
  return getKstDay(getKstMonthStart(getKstInstant(day), monthOffset));
}

export function Calendar({ value, onChange }: { value: Day | null; onChange: (day: Day) => void }) {
  const t = useFormStrings();
  const format = useFormat();
  const today = getKstDay(getServerNow());
  const [firstDay, setFirstDay] = useState(getFirstDayOfMonth(value ?? today));
  const { month, weekday } = getDayParts(firstDay);
  const firstSunday = addDays(firstDay, -weekday);

  function renderDay(day: Day) {
    const parts = getDayParts(day);
    if (parts.month !== month) return <Stack key={day} flex />;
    const isSelected = day === value;
    const isToday = day === today;
    const unselectedBackground = isToday ? 'brandSoft' : undefined;
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={format.date(day)}
        onPress={() => onChange(day)}
        flex
        justify="center"
        radius="medium"
        background={isSelected ? 'brand' : unselectedBackground}
      >
        <Text
          align="center"
          maxFontSizeMultiplier={1.4}
          bold={isSelected || isToday}
          color={isSelected ? 'onBrand' : 'text'}
        >
          {parts.day}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack gap={4}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => setFirstDay(getFirstDayOfMonth(firstDay, -1))}
        />
        <Text flex variant="subtitle" align="center" aria-live="polite">
          {format.month(firstDay)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setFirstDay(getFirstDayOfMonth(firstDay, 1))}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAY_INDEXES.map((index) => (
          <Text key={index} flex variant="small" color="textMuted" align="center" numberOfLines={1}>
            {format.weekday(addDays(firstSunday, index))}
          </Text>
        ))}
      </Row>
      <Stack role="radiogroup" aria-label={format.month(firstDay)}>
        {WEEK_INDEXES.map((weekIndex) => (
          <Row key={weekIndex} align="stretch" style={{ minHeight: TOUCH_TARGET }}>
            {WEEKDAY_INDEXES.map((index) => renderDay(addDays(firstSunday, weekIndex * 7 + index)))}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}
