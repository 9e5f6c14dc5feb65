import Star from 'lucide-react-native/icons/star';
import { useAppNavigation, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { OwnReviewItem } from './own-review-item';
import { useOwnReviews, useUnreviewedLines } from './queries';
import { ReviewedProduct } from './reviewed-product';
import { useReviewStrings } from './strings';

const TABS = ['toWrite', 'written'] as const;

function UnreviewedLineList() {
  const t = useReviewStrings();
  const navigation = useAppNavigation();
  const linesQuery = useUnreviewedLines();
  return (
    <PagedList
      dividers
      query={linesQuery}
      getKey={(line) => line.id}
      renderItem={(line) => (
        <Stack gap={12} paddingY={16}>
          <ReviewedProduct title={line.title} image={line.image} optionLabel={line.optionLabel} />
          <Button
            variant="secondary"
            size="small"
            label={t('write')}
            onPress={() => navigation.navigate('ReviewEditor', { orderLineId: line.id })}
          />
        </Stack>
      )}
      empty={
        <EmptyState
          icon={Star}
          title={t('mine.nothingToWrite')}
          message={t('mine.nothingToWriteMessage')}
          action={{ label: t('mine.openOrders'), onPress: () => navigation.navigate('Orders') }}
        />
      }
    />
  );
}

function OwnReviewList({ onShowUnreviewed }: { onShowUnreviewed: () => void }) {
  const t = useReviewStrings();
  const reviewsQuery = useOwnReviews();
  return (
    <PagedList
      dividers
      query={reviewsQuery}
      getKey={(review) => review.id}
      renderItem={(review) => <OwnReviewItem review={review} />}
      empty={
        <EmptyState
          icon={Star}
          title={t('mine.nothingWritten')}
          action={{ label: t('write'), onPress: onShowUnreviewed }}
        />
      }
    />
  );
}

export default function MyReviewsScreen({ route, navigation }: ScreenProps<'MyReviews'>) {
  const t = useReviewStrings();
  const selectedTab: (typeof TABS)[number] = route.params?.tab === 'written' ? 'written' : 'toWrite';
  const tabOptions = TABS.map((value) => ({ value, label: t(`mine.${value}`) }));
  return (
    <Screen title={t('mine.title')} scroll={false}>
      <Tabs
        label={t('mine.title')}
        options={tabOptions}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {selectedTab === 'toWrite' ? (
        <UnreviewedLineList />
      ) : (
        <OwnReviewList onShowUnreviewed={() => navigation.setParams({ tab: 'toWrite' })} />
      )}
    </Screen>
  );
}
