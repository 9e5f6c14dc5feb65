import { formatMinuteOfDay, MINUTES_PER_DAY } from '@mall/core/chat/opening-hours';
import { chatHoursInputSchema, MAX_CHAT_TEXT_LENGTH, type ChatHours } from '@mall/core/contract/chat';
import { api } from '../../../platform/api';
import { RecordForm } from '../../console/record-form';
import { useChatStaffStrings } from './strings';

const STEP_MINUTES = 30;

const timeOptions = Array.from({ length: MINUTES_PER_DAY / STEP_MINUTES + 1 }, (_, index) => ({
  value: index * STEP_MINUTES,
  label: formatMinuteOfDay(index * STEP_MINUTES),
}));

function toValues(hours?: ChatHours) {
  return {
    openingMinute: hours?.openingMinute,
    closingMinute: hours?.closingMinute,
    opensOnWeekends: hours?.opensOnWeekends,
    opensOnHolidays: hours?.opensOnHolidays,
    afterHoursMessage: hours?.afterHoursMessage,
  };
}

export default function ChatHoursSection() {
  const t = useChatStaffStrings();
  return (
    <RecordForm
      id="hours"
      queryKey={['staff', 'chat-hours']}
      load={() => api.get('/api/staff/chat/hours')}
      schema={chatHoursInputSchema}
      messages={{ closingMinute: t('closesTooEarly') }}
      toValues={toValues}
      getTitle={() => t('hours')}
      fields={[
        { name: 'openingMinute', type: 'select', label: t('opensAt'), options: timeOptions, half: true },
        { name: 'closingMinute', type: 'select', label: t('closesAt'), options: timeOptions, half: true },
        { name: 'opensOnWeekends', type: 'switch', label: t('opensOnWeekends') },
        { name: 'opensOnHolidays', type: 'switch', label: t('opensOnHolidays') },
        {
          name: 'afterHoursMessage',
          type: 'multiline',
          label: t('afterHoursMessage'),
          hint: t('afterHoursHint'),
          characterLimit: MAX_CHAT_TEXT_LENGTH,
        },
      ]}
      update={(body, { version }) => api.put('/api/staff/chat/hours', { body: { ...body, version } })}
    />
  );
}
