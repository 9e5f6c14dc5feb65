import { Notice } from '../../../ui/notice';
import { QueryView } from '../../../ui/query-view';
import { ConsolePage } from '../../console/console-page';
import { useLiveDetail } from '../use-live-detail';
import { ChatPanel } from './chat-panel';
import { HostActions } from './host-actions';
import { IngestPanel } from './ingest-panel';
import { PinPanel } from './pin-panel';
import type { StaffStream } from './queries';
import { ReportPanel } from './report-panel';
import { useHostStrings } from './strings';
import { ViewTabs, type StreamView } from './view-tabs';

export function HostPage({
  stream,
  onViewChange,
}: {
  stream: StaffStream;
  onViewChange: (view: StreamView) => void;
}) {
  const t = useHostStrings();
  const query = useLiveDetail(stream.id);
  return (
    <ConsolePage title={stream.title}>
      <ViewTabs value="host" onChange={onViewChange} />
      <QueryView query={query}>
        {({ state, products }) => (
          <>
            <HostActions state={state} startsManually={stream.streamUrl !== null} />
            {state.isReconnecting && <Notice tone="warning" message={t('disconnected')} />}
            {state.status !== 'ended' && (
              <>
                {state.notice !== '' && <Notice title={t('notice.label')} message={state.notice} />}
                {stream.ingest && <IngestPanel streamId={stream.id} ingest={stream.ingest} />}
                <PinPanel state={state} products={products} />
              </>
            )}
            {state.status === 'live' && <ChatPanel state={state} />}
            {state.status !== 'scheduled' && <ReportPanel state={state} />}
          </>
        )}
      </QueryView>
    </ConsolePage>
  );
}
