import { Checkbox } from '../../../ui/choice';
import { EmptyState } from '../../../ui/empty-state';
import { useFormat } from '../../../ui/format';
import { PagedList } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useLevelName } from '../../coupons/use-level-name';
import { useApplicants, usePickApplicant, type StaffEvent } from './queries';
import { useEventEditorStrings } from './strings';

export function ApplicantsSheet({
  event,
  summary,
  onClose,
}: {
  event: StaffEvent;
  summary: string;
  onClose: () => void;
}) {
  const t = useEventEditorStrings();
  const format = useFormat();
  const getLevelName = useLevelName();
  const query = useApplicants(event.id);
  const pickMutation = usePickApplicant();

  return (
    <Sheet visible title={t('entries')} scroll={false} onClose={onClose} footer={<Text bold>{summary}</Text>}>
      <PagedList
        query={query}
        dividers
        getKey={(entry) => entry.id}
        renderItem={({ id, memberName, level, comment, appliedAt, isPicked }) => (
          <Checkbox
            label={`${memberName} · ${getLevelName(level)}`}
            description={comment || format.dateTime(appliedAt)}
            value={isPicked}
            disabled={event.phase === 'announced'}
            onChange={(value) => pickMutation.mutate({ id, isPicked: value })}
          />
        )}
        empty={<EmptyState title={t('noEntries')} />}
      />
    </Sheet>
  );
}
