import { useFormat } from '../../ui/format';
import { Card, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { PhotoStrip } from '../photos/photo-strip';
import type { ReviewSummary } from './queries';
import { useReviewStrings } from './strings';

const RATINGS_DESCENDING = [5, 4, 3, 2, 1];

function RatingSpread({ summary }: { summary: ReviewSummary }) {
  const t = useReviewStrings();
  const format = useFormat();
  return (
    <Stack flex gap={2} style={{ minWidth: 160 }}>
      {RATINGS_DESCENDING.map((rating) => {
        const label = t('stars', { count: rating });
        const reviewCount = summary.ratingCounts[rating - 1] ?? 0;
        return (
          <Row key={rating} gap={8}>
            <Text variant="small" color="textMuted" align="right" tabular style={{ minWidth: 44 }}>
              {label}
            </Text>
            <Stack flex>
              <ProgressBar label={label} color="star" value={reviewCount / summary.reviewCount} />
            </Stack>
            <Text variant="small" color="textMuted" tabular style={{ minWidth: 28 }}>
              {format.compactNumber(reviewCount)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

/** The average, the spread and the latest photos. It has its own gutters. */
export function RatingSummary({ summary }: { summary: ReviewSummary }) {
  const t = useReviewStrings();
  if (summary.average === null) return null;

  return (
    <Stack gap={12}>
      <Stack paddingX={GUTTER}>
        <Card direction="row" wrap justify="center" gap={12} background="surface">
          <Stack align="center" gap={4} paddingX={8}>
            <Text variant="display" bold tabular>
              {summary.average.toFixed(1)}
            </Text>
            <Stars value={summary.average} />
            <Text variant="small" color="textMuted">
              {t('count', { count: summary.reviewCount })}
            </Text>
          </Stack>
          <RatingSpread summary={summary} />
        </Card>
      </Stack>
      <PhotoStrip scroll size={88} photoIds={summary.photoIds} />
    </Stack>
  );
}
