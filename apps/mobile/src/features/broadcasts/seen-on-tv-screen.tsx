import { getBroadcastStatus, listScheduleDays } from '@mall/core/broadcasts/schedule';
import { getSeenPeriod, seenTimePresets } from '@mall/core/broadcasts/seen-time';
import { getKstDay, getKstInstant, getKstParts } from '@mall/core/time/kst';
import Tv from 'lucide-react-native/icons/tv';
import { Fragment, useState } from 'react';
import { getServerNow, useServerNow } from '../../platform/api';
import { openTab } from '../../platform/navigation';
import { ChipGroup } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { SelectField } from '../../ui/form/select-field';
import { useFormat } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { GUTTER } from '../../ui/tokens';
import { BroadcastItem } from './broadcast-item';
import { useSchedule, type Schedule } from './queries';
import { useBroadcastStrings } from './strings';

const answers = [...seenTimePresets, 'custom'] as const;
const hours = Array.from({ length: 24 }, (_, hour) => hour);

export default function SeenOnTvScreen() {
  const t = useBroadcastStrings();
  const format = useFormat();
  const now = useServerNow();
  const today = getKstDay(now);
  const [answer, setAnswer] = useState<(typeof answers)[number]>('justNow');
  // The period is fixed when the shopper answers, so that results do not leave the list while they read it.
  const [answeredAt, setAnsweredAt] = useState(now);
  const [day, setDay] = useState(today);
  const [hour, setHour] = useState(getKstParts(now).hour);
  const schedule = useSchedule(getSeenPeriod(answer === 'custom' ? { day, hour } : answer, answeredAt));

  function listAired({ broadcasts }: Schedule) {
    return broadcasts.filter((broadcast) => getBroadcastStatus(broadcast, now) !== 'upcoming').reverse();
  }

  return (
    <Screen title={t('seen.title')}>
      <Stack paddingX={GUTTER} paddingY={12} gap={12}>
        <ChipGroup
          wrap
          label={t('seen.title')}
          options={answers.map((value) => ({ value, label: t(`seen.${value}`) }))}
          value={answer}
          onChange={(value) => {
            setAnswer(value);
            setAnsweredAt(getServerNow());
          }}
        />
        {answer === 'custom' && (
          <Row gap={8} align="flex-start">
            <Stack flex>
              <SelectField
                label={t('day')}
                options={listScheduleDays(today)
                  .filter((value) => value <= today)
                  .reverse()
                  .map((value) => ({ value, label: format.day(value) }))}
                value={day}
                onChange={setDay}
              />
            </Stack>
            <Stack flex>
              <SelectField
                label={t('seen.hour')}
                options={hours.map((value) => ({ value, label: format.time(getKstInstant(day, value)) }))}
                value={hour}
                onChange={setHour}
              />
            </Stack>
          </Row>
        )}
      </Stack>
      <QueryView
        query={schedule}
        isEmpty={(data) => listAired(data).length === 0}
        empty={
          <EmptyState
            icon={Tv}
            title={t('seen.empty')}
            action={{ label: t('openSchedule'), onPress: () => openTab('Tv') }}
          />
        }
      >
        {(data) =>
          listAired(data).map((broadcast) => (
            <Fragment key={broadcast.id}>
              <Divider band />
              <BroadcastItem broadcast={broadcast} now={now} showsChannelAndDay />
            </Fragment>
          ))
        }
      </QueryView>
    </Screen>
  );
}
