import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@mall/core/time/durations';
import { useServerNow } from '@mall/mobile/src/platform/api';
import { refreshSession } from '@mall/mobile/src/platform/session';
import { Chip } from '@mall/mobile/src/ui/chip';
import { DateTimeField } from '@mall/mobile/src/ui/form/date-field';
import { Row } from '@mall/mobile/src/ui/layout';
import { showErrorToast } from '@mall/mobile/src/ui/toast';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevStrings } from '../strings';
import { sendToDevRoute } from './call-dev-route';

export function ClockSection() {
  const t = useDevStrings();
  const now = useServerNow();
  const queryClient = useQueryClient();
  const { mutate: setClock } = useMutation({
    mutationFn: (instant: Date) => sendToDevRoute('PUT', '/dev/clock', { now: instant.toISOString() }),
    // The session reply carries the new server time even when no query is active.
    onSuccess: () => Promise.all([refreshSession(), queryClient.invalidateQueries()]),
    onError: showErrorToast,
  });

  return (
    <>
      <DateTimeField
        label={t('clock.now')}
        value={now.toISOString()}
        onChange={(instant) => setClock(new Date(instant))}
      />
      <Row wrap style={{ columnGap: 8 }}>
        <Chip label={t('clock.addTenMinutes')} onPress={() => setClock(addDuration(now, 10 * MINUTE_MS))} />
        <Chip label={t('clock.addHour')} onPress={() => setClock(addDuration(now, HOUR_MS))} />
        <Chip label={t('clock.addDay')} onPress={() => setClock(addDuration(now, DAY_MS))} />
        <Chip label={t('clock.addWeek')} onPress={() => setClock(addDuration(now, 7 * DAY_MS))} />
        <Chip label={t('clock.reset')} onPress={() => setClock(new Date())} />
      </Row>
    </>
  );
}
