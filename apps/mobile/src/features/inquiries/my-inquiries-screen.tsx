import { InquiryList } from './inquiry-list';
import { useMyInquiries } from './queries';
import { useInquiryStrings } from './strings';

export default function MyInquiriesScreen() {
  const t = useInquiryStrings();
  const query = useMyInquiries();
  return <InquiryList title={t('myTitle')} emptyTitle={t('myEmpty')} query={query} />;
}
