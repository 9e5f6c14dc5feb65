import { Fragment } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Divider, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { SkeletonList } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { useReviewSummary } from './queries';
import { RatingSummary } from './rating-summary';
import { ReviewItem } from './review-item';
import { useReviewStrings } from './strings';
import { usePolicyAction } from './use-policy-action';

/** The reviews on Product Detail. */
export function ReviewsSection({ productId }: { productId: string }) {
  const t = useReviewStrings();
  const navigation = useAppNavigation();
  const policyAction = usePolicyAction();
  const summaryQuery = useReviewSummary(productId);

  return (
    <Section bleed title={t('title')} action={policyAction}>
      <QueryView
        query={summaryQuery}
        skeleton={<SkeletonList rows={2} />}
        isEmpty={(summary) => summary.reviewCount === 0}
        empty={
          <Stack paddingX={GUTTER} gap={2}>
            <Text>{t('empty')}</Text>
            <Text variant="caption" color="textMuted">
              {t('emptyMessage')}
            </Text>
          </Stack>
        }
      >
        {(summary) => (
          <Stack gap={16}>
            <RatingSummary summary={summary} />
            <Stack paddingX={GUTTER} gap={16}>
              {summary.latestReviews.map((review, index) => (
                <Fragment key={review.id}>
                  {index > 0 && <Divider />}
                  <ReviewItem review={review} />
                </Fragment>
              ))}
              <Button
                variant="outline"
                label={t('seeAll', { count: summary.reviewCount })}
                onPress={() => navigation.navigate('ProductReviews', { productId })}
              />
            </Stack>
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
