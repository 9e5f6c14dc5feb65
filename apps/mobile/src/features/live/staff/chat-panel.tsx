import { api } from '../../../platform/api';
import { SelectField } from '../../../ui/form/select-field';
import { ListRow } from '../../../ui/list-row';
import { ActionButton } from '../../console/actions';
import { ChatComposer } from '../chat-composer';
import type { LiveState } from '../queries';
import { useLiveStrings } from '../strings';
import { MessageList } from './message-list';
import { Panel } from './panel';
import { useReport, useUpdateControls } from './queries';
import { useHostStrings } from './strings';

const SLOW_MODE_SECONDS = [0, 5, 15, 60];

export function ChatPanel({ state }: { state: LiveState }) {
  const t = useHostStrings();
  const tLive = useLiveStrings();
  const updateControls = useUpdateControls(state.id);
  const mutedMembers = useReport(state).data?.mutedMembers;
  return (
    <Panel title={tLive('chat.title')}>
      <ChatComposer state={state} />
      <MessageList streamId={state.id} />
      <SelectField
        label={t('slowMode.label')}
        options={SLOW_MODE_SECONDS.map((count) => ({
          value: String(count),
          label: count === 0 ? t('slowMode.off') : t('slowMode.seconds', { count }),
        }))}
        value={String(state.slowModeSeconds)}
        onChange={(value) => updateControls.mutate({ slowModeSeconds: Number(value) })}
      />
      {mutedMembers?.map(({ id: userId, name }) => (
        <ListRow
          key={userId}
          title={name}
          description={t('chat.muted')}
          trailing={
            <ActionButton
              variant="neutral"
              label={t('chat.unmute')}
              run={() =>
                api.delete('/api/staff/live-streams/{id}/mutes/{userId}', {
                  params: { path: { id: state.id, userId } },
                })
              }
            />
          }
        />
      ))}
    </Panel>
  );
}
