import { Chart } from '../../ui/chart';
import { Text } from '../../ui/text';
import { Panel } from './panel';
import type { Dashboard } from './queries';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';

/** The axis counts minutes for chats and hours for inquiries. */
const axisUnitSeconds = { chats: 60, inquiries: 3600 };

export function FirstReplyPanel({ days, kind }: Pick<Dashboard, 'days'> & { kind: 'chats' | 'inquiries' }) {
  const t = useDashboardStrings();
  const format = useDashboardFormat();
  const title = t(`replies.${kind}`);
  const replyCount = days.reduce((total, day) => total + day[kind].replyCount, 0);
  const totalWaitSeconds = days.reduce((total, day) => total + day[kind].totalWaitSeconds, 0);
  if (replyCount === 0) {
    return (
      <Panel title={title}>
        <Text color="textMuted">{t('replies.empty')}</Text>
      </Panel>
    );
  }

  const unitSeconds = axisUnitSeconds[kind];
  const points = days
    .filter((day) => day[kind].replyCount > 0)
    .map(({ day, [kind]: replies }) => ({
      label: format.day(day),
      value: replies.totalWaitSeconds / replies.replyCount / unitSeconds,
    }));
  return (
    <Panel
      title={title}
      note={t('replies.average', {
        count: replyCount,
        duration: format.duration(totalWaitSeconds / replyCount),
      })}
    >
      <Chart
        kind="line"
        label={title}
        points={points}
        formatValue={(value) => format.duration(value * unitSeconds)}
      />
    </Panel>
  );
}
