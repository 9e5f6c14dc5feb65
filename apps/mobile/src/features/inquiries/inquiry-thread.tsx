import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PhotoStrip } from '../photos/photo-strip';
import type { Inquiry } from './queries';
import { InquiryStatusBadge } from './status-badge';
import { useInquiryStrings } from './strings';
import { SubjectCards } from './subject-cards';

export function InquiryThread({
  inquiry,
  onOpenOrder,
}: {
  inquiry: Inquiry;
  onOpenOrder: (orderId: string) => void;
}) {
  const t = useInquiryStrings();
  const format = useFormat();

  return (
    <Stack gap={12}>
      <Row gap={6}>
        <InquiryStatusBadge status={inquiry.status} />
        {inquiry.isPrivate && <Badge icon={Lock} label={t('private')} />}
      </Row>
      <Text variant="title" heading={2}>
        {inquiry.title}
      </Text>
      <SubjectCards subject={inquiry} onOpenOrder={onOpenOrder} />
      {inquiry.posts.map((post) => (
        <Card key={post.id} background={post.isAnswer ? 'brandSoft' : 'surface'}>
          <Row wrap justify="space-between" style={{ columnGap: 8 }}>
            <Text variant="caption" bold color={post.isAnswer ? 'brand' : 'text'}>
              {post.isAnswer ? t('answer') : `${t('question')} · ${inquiry.authorName}`}
            </Text>
            <Text variant="small" color="textMuted">
              {format.dateTime(post.createdAt)}
            </Text>
          </Row>
          <Text selectable>{post.body}</Text>
          <PhotoStrip photoIds={post.photoIds} isPrivate={inquiry.isPrivate} size={88} />
        </Card>
      ))}
    </Stack>
  );
}
