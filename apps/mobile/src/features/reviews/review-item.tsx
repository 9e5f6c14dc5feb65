import Flag from 'lucide-react-native/icons/flag';
import { useAppNavigation } from '../../platform/navigation';
import { useFormat } from '../../ui/format';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { PhotoStrip } from '../photos/photo-strip';
import type { Review } from './queries';
import { useReviewStrings } from './strings';

export function ReviewItem({ review }: { review: Review }) {
  const t = useReviewStrings();
  const format = useFormat();
  const navigation = useAppNavigation();
  const facts = [
    review.authorName,
    format.date(review.createdAt),
    review.optionLabel,
    review.isEdited && t('edited'),
  ];

  return (
    <Stack role="article" gap={8}>
      <Row>
        <Stack flex gap={4}>
          <Stars value={review.rating} />
          <Text variant="small" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {!review.isMine && (
          <IconButton
            icon={Flag}
            size={16}
            color="textMuted"
            label={t('report')}
            onPress={() => navigation.navigate('Report', { contentId: review.id })}
          />
        )}
      </Row>
      <Text>{review.text}</Text>
      <PhotoStrip size={88} photoIds={review.photoIds} isPrivate={review.isMine} />
    </Stack>
  );
}
