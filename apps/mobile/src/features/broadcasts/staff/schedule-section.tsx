import { getDayPeriod, listFreeSlots, type Channel, type TimeSlot } from '@mall/core/broadcasts/schedule';
import { dayCopySchema } from '@mall/core/contract/broadcasts';
import { addDays, getKstDay } from '@mall/core/time/kst';
import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { create } from 'zustand';
import { api, getServerNow } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { DateField } from '../../../ui/form/date-field';
import { useFormat } from '../../../ui/format';
import { IconButton } from '../../../ui/icon-button';
import { Row, Stack } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { GUTTER } from '../../../ui/tokens';
import { FormAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { ListDetail } from '../../console/list-detail';
import { NEW_RECORD_ID, useConsole } from '../../console/use-console';
import { ChannelTabs } from '../channel-tabs';
import { useBroadcastStrings } from '../strings';
import { BroadcastForm } from './broadcast-form';
import { DayTimeline } from './day-timeline';
import { useScheduleEditorStrings } from './strings';

// A store rather than state, because on a phone the timeline and the form are separate screens.
const useSelection = create<{ channel: Channel; day?: string; freeSlot?: TimeSlot<Date> }>(() => ({
  channel: 'tv',
}));

function selectDay(day: string) {
  useSelection.setState({ day });
}

export default function ScheduleSection() {
  const t = useScheduleEditorStrings();
  const tBroadcasts = useBroadcastStrings();
  const format = useFormat();
  const { openRecord } = useConsole();
  const { channel, day = getKstDay(getServerNow()), freeSlot = getDayPeriod(day) } = useSelection();
  const query = useQuery({
    queryKey: ['staff', 'broadcasts', 'day', channel, day],
    queryFn: ({ signal }) =>
      api.get('/api/staff/broadcasts', { params: { query: { channel, day } }, signal }),
  });

  function startCreating(slot = listFreeSlots(query.data?.items ?? [], getDayPeriod(day)).at(-1)) {
    useSelection.setState({ freeSlot: slot });
    openRecord(NEW_RECORD_ID);
  }

  const list = (
    <ConsolePage
      scroll={false}
      actions={
        <Button variant="text" size="small" icon={Plus} label={t('create')} onPress={() => startCreating()} />
      }
      bottomBar={
        <FormAction
          label={t('copyDay')}
          message={t('copyDayMessage', { day: format.day(day) })}
          successMessage={t('copied')}
          disabled={!query.data?.items.length}
          schema={dayCopySchema}
          initialValues={{ channel, day, targetDay: addDays(day, 1) }}
          fields={[{ name: 'targetDay', type: 'date', label: t('targetDay') }]}
          run={async (body, header) => {
            await api.post('/api/staff/broadcasts/copy-day', { params: { header }, body });
            selectDay(body.targetDay);
          }}
        />
      }
    >
      <Stack paddingX={GUTTER} gap={8} style={{ paddingBottom: 8 }}>
        <ChannelTabs value={channel} onChange={(value) => useSelection.setState({ channel: value })} />
        <Row align="flex-end">
          <Stack flex>
            <DateField label={tBroadcasts('day')} value={day} onChange={selectDay} />
          </Stack>
          <IconButton
            icon={ChevronLeft}
            label={t('previousDay')}
            onPress={() => selectDay(addDays(day, -1))}
          />
          <IconButton icon={ChevronRight} label={t('nextDay')} onPress={() => selectDay(addDays(day, 1))} />
        </Row>
      </Stack>
      <QueryView query={query}>
        {({ items }) => (
          <DayTimeline
            key={`${channel} ${day}`}
            day={day}
            broadcasts={items}
            onFreeSlotPress={startCreating}
          />
        )}
      </QueryView>
    </ConsolePage>
  );

  return (
    <ListDetail
      list={list}
      renderDetail={(id) => <BroadcastForm id={id} channel={channel} freeSlot={freeSlot} />}
    />
  );
}
