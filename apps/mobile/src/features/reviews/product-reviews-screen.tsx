import { reviewSortSchema, type ReviewSort } from '@mall/core/contract/reviews';
import Camera from 'lucide-react-native/icons/camera';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SelectChip } from '../../ui/select-chip';
import { Strip } from '../../ui/strip';
import { useProductReviews, useReviewSummary } from './queries';
import { RatingSummary } from './rating-summary';
import { ReviewItem } from './review-item';
import { useReviewStrings } from './strings';
import { usePolicyAction } from './use-policy-action';

export default function ProductReviewsScreen({ route }: ScreenProps<'ProductReviews'>) {
  const { productId } = route.params;
  const t = useReviewStrings();
  const policyAction = usePolicyAction();
  const [sort, setSort] = useState<ReviewSort>('newest');
  const [isPhotosOnly, setIsPhotosOnly] = useState(false);
  const summary = useReviewSummary(productId).data;
  const reviewsQuery = useProductReviews(productId, { sort, filter: isPhotosOnly ? 'photos' : 'all' });
  const sortOptions = reviewSortSchema.options.map((value) => ({ value, label: t(`sort.${value}`) }));

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<Button variant="text" size="small" {...policyAction} />}
    >
      <PagedList
        dividers
        gap={16}
        query={reviewsQuery}
        getKey={(review) => review.id}
        renderItem={(review) => <ReviewItem review={review} />}
        empty={
          <EmptyState
            icon={Star}
            title={t(isPhotosOnly ? 'noPhotoReviews' : 'empty')}
            message={t('emptyMessage')}
          />
        }
        header={
          <Stack gap={8} paddingY={8}>
            {summary && <RatingSummary summary={summary} />}
            <Strip>
              <SelectChip label={t('sortLabel')} options={sortOptions} value={sort} onChange={setSort} />
              <Chip
                role="checkbox"
                icon={Camera}
                label={t('withPhotos')}
                selected={isPhotosOnly}
                onPress={() => setIsPhotosOnly(!isPhotosOnly)}
              />
            </Strip>
          </Stack>
        }
      />
    </Screen>
  );
}
