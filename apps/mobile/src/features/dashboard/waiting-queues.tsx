import { useLanguage } from '../../platform/i18n';
import { CountBadge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { useConsole } from '../console/use-console';
import { useQueueCounts } from '../console/use-queue-counts';
import { useDashboardStrings } from './strings';

export function WaitingQueues() {
  const t = useDashboardStrings();
  const language = useLanguage();
  const { sections, openSection } = useConsole();
  const counts = useQueueCounts();
  const queues = sections
    .map(({ name, title, queue }) => ({ name, title, count: queue === undefined ? 0 : (counts[queue] ?? 0) }))
    .filter(({ count }) => count > 0);
  if (queues.length === 0) return null;

  return (
    <Row role="group" aria-label={t('waiting')} wrap gap={8}>
      {queues.map(({ name, title, count }) => (
        <Pressable
          key={name}
          direction="row"
          gap={8}
          paddingX={12}
          border="border"
          radius="medium"
          onPress={() => openSection(name)}
          style={{ minHeight: TOUCH_TARGET }}
        >
          <Text variant="caption" bold>
            {title[language]}
          </Text>
          <CountBadge count={count} />
        </Pressable>
      ))}
    </Row>
  );
}
