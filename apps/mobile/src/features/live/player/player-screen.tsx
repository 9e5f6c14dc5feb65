import type { ScreenProps } from '../../../platform/navigation';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { useLiveStrings } from '../strings';
import { useLiveDetail } from '../use-live-detail';
import { Player } from './player';

export default function PlayerScreen({ route }: ScreenProps<'LivePlayer'>) {
  const t = useLiveStrings();
  const { streamId, startSeconds } = route.params;
  const query = useLiveDetail(streamId);
  if (query.data) return <Player detail={query.data} startSeconds={startSeconds} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
