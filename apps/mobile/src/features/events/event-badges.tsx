import Trophy from 'lucide-react-native/icons/trophy';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import type { EventSummary } from './queries';
import { useEventStrings } from './strings';

export function EventBadges({ event: { type, phase, entryStatus } }: { event: EventSummary }) {
  const t = useEventStrings();
  return (
    <Row gap={6} wrap>
      <Badge tone="brand" label={t(`types.${type}`)} />
      {phase !== 'open' && <Badge label={t(`phases.${phase}`)} />}
      {entryStatus && (
        <Badge
          tone={entryStatus === 'selected' ? 'brand' : 'neutral'}
          icon={entryStatus === 'selected' ? Trophy : undefined}
          label={t(`entryStatuses.${entryStatus}`)}
        />
      )}
    </Row>
  );
}
