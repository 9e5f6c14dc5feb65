import type { LiveStatus } from '@mall/core/contract/live';
import { Badge } from '../../ui/badge';
import { useLiveStrings } from './strings';

export function StatusBadge({ status }: { status: LiveStatus }) {
  const t = useLiveStrings();
  return <Badge tone={status === 'live' ? 'sale' : 'overlay'} label={t(`status.${status}`)} />;
}
