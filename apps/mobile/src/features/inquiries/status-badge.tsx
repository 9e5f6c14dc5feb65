import { Badge } from '../../ui/badge';
import type { InquirySummary } from './queries';
import { useInquiryStrings } from './strings';

export function InquiryStatusBadge({ status }: Pick<InquirySummary, 'status'>) {
  const t = useInquiryStrings();
  return <Badge label={t(`status.${status}`)} tone={status === 'answered' ? 'brand' : 'neutral'} />;
}
