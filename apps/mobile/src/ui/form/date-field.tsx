import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { getKstDay, getKstInstant, getKstParts, type Day } from '@mall/core/time/kst';
import { getServerNow } from '../../platform/api';
import { Button } from '../button';
import { useFormat } from '../format';
import { Row, Stack } from '../layout';
import { Sheet } from '../sheet';
import { useUiStrings } from '../strings';
import { Calendar } from './calendar';
import { Field } from './field';
import { NumberField } from './number-field';
import { PickerField, type PickerProps } from './picker-field';
import { useFormStrings } from './strings';

interface DateFieldProps extends PickerProps {
  /** Null or empty while nothing is chosen. */
  value: string | null;
  onChange: (value: string) => void;
}

/** Picks a KST day, such as `2027-01-11`. */
export function DateField({ value, onChange, ...pickerProps }: DateFieldProps) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        icon={CalendarIcon}
        valueText={value ? format.date(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={pickerProps.label} onClose={() => setIsOpen(false)}>
        <Calendar
          value={value === '' ? null : value}
          onChange={(day) => {
            setIsOpen(false);
            onChange(day);
          }}
        />
      </Sheet>
    </>
  );
}

function isIntegerBelow(value: number | null, limit: number): value is number {
  return value !== null && Number.isInteger(value) && value >= 0 && value < limit;
}

function DateTimeSheet({ label, value, onChange, onClose }: DateFieldProps & { onClose: () => void }) {
  const t = useFormStrings();
  const tUi = useUiStrings();
  const initialInstant = value ? new Date(value) : getServerNow();
  const [day, setDay] = useState<Day>(getKstDay(initialInstant));
  const [hour, setHour] = useState<number | null>(getKstParts(initialInstant).hour);
  const [minute, setMinute] = useState<number | null>(value ? getKstParts(initialInstant).minute : 0);
  const isValidTime = isIntegerBelow(hour, 24) && isIntegerBelow(minute, 60);

  function confirmInstant() {
    if (!isValidTime) return;
    onClose();
    onChange(getKstInstant(day, hour, minute).toISOString());
  }

  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={<Button label={tUi('confirm')} disabled={!isValidTime} onPress={confirmInstant} />}
    >
      <Calendar value={day} onChange={setDay} />
      <Field hideLabel label={label} hint={t('timeZone')} error={isValidTime ? undefined : t('invalidTime')}>
        <Row gap={12} align="flex-end">
          <Stack flex>
            <NumberField label={t('hour')} value={hour} onChange={setHour} selectTextOnFocus />
          </Stack>
          <Stack flex>
            <NumberField label={t('minute')} value={minute} onChange={setMinute} selectTextOnFocus />
          </Stack>
        </Row>
      </Field>
    </Sheet>
  );
}

/** Picks an instant by the KST wall clock. Its value is an ISO 8601 string. */
export function DateTimeField({ value, onChange, ...pickerProps }: DateFieldProps) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        icon={CalendarIcon}
        valueText={value ? format.dateTime(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          label={pickerProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
