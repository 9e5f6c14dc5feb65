import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList, type PagedQuery } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import type { InquirySummary } from './queries';
import { InquiryStatusBadge } from './status-badge';
import { useInquiryStrings } from './strings';

function InquiryRow({ inquiry }: { inquiry: InquirySummary }) {
  const t = useInquiryStrings();
  const format = useFormat();
  const navigation = useAppNavigation();
  const source = inquiry.isMine ? t(`kind.${inquiry.kind}`) : inquiry.authorName;
  const isReadable = inquiry.title !== null;

  return (
    <ListRow
      title={inquiry.title ?? t('privateTitle')}
      color={isReadable ? undefined : 'textMuted'}
      description={`${source} · ${format.date(inquiry.createdAt)}`}
      trailing={
        <Row gap={8}>
          {inquiry.isPrivate && <Icon icon={Lock} size={16} color="textMuted" label={t('private')} />}
          <InquiryStatusBadge status={inquiry.status} />
        </Row>
      }
      onPress={isReadable ? () => navigation.push('Inquiry', { inquiryId: inquiry.id }) : undefined}
    />
  );
}

interface InquiryListProps {
  title: string;
  emptyTitle: string;
  query: PagedQuery<InquirySummary>;
  /** What a new question is about. */
  productId?: string;
}

export function InquiryList({ title, emptyTitle, query, productId }: InquiryListProps) {
  const t = useInquiryStrings();
  const navigation = useAppNavigation();
  const openForm = () => navigation.push('NewInquiry', productId ? { productId } : undefined);

  return (
    <Screen title={title} scroll={false} bottomBar={<Button label={t('ask')} onPress={openForm} />}>
      <PagedList
        query={query}
        dividers
        gap={4}
        getKey={(inquiry) => inquiry.id}
        renderItem={(inquiry) => <InquiryRow inquiry={inquiry} />}
        empty={<EmptyState icon={MessageCircleQuestionMark} title={emptyTitle} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
