import type { LiveEvent } from '@mall/core/contract/live';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTopic } from '../../platform/socket';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { useLiveStrings } from './strings';

export function ViewerCount({ streamId }: { streamId: string }) {
  const t = useLiveStrings();
  const format = useFormat();
  const [viewerCount, setViewerCount] = useState<number>();
  useTopic<LiveEvent>(`live:${streamId}`, {
    onEvents(events) {
      for (const event of events) if (event.type === 'audience') setViewerCount(event.viewerCount);
    },
  });
  if (viewerCount === undefined) return null;
  return (
    <Badge tone="overlay" icon={Eye} label={t('viewers', { amount: format.compactNumber(viewerCount) })} />
  );
}
