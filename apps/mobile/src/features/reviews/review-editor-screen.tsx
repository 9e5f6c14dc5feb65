import Star from 'lucide-react-native/icons/star';
import type { ScreenProps } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useReviewLine } from './queries';
import { reviewDrafts, ReviewForm } from './review-form';
import { useReviewStrings } from './strings';

export default function ReviewEditorScreen({ route, navigation }: ScreenProps<'ReviewEditor'>) {
  const t = useReviewStrings();
  const areDraftsLoaded = reviewDrafts.useIsLoaded();
  const lineQuery = useReviewLine(route.params.orderLineId);
  const line = lineQuery.data;

  if (line && (line.review || (line.isDelivered && !line.wasReviewed))) {
    return areDraftsLoaded ? <ReviewForm key={line.id} line={line} /> : null;
  }
  return (
    <Screen title={t('write')}>
      <QueryView query={lineQuery}>
        {({ wasReviewed }) => (
          <EmptyState
            icon={Star}
            title={t(wasReviewed ? 'editor.wasDeleted' : 'editor.notDelivered')}
            action={{ label: t('mine.title'), onPress: () => navigation.replace('MyReviews') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
