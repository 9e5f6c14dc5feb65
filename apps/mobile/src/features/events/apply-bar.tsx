import { useState } from 'react';
import { useRequireSignIn, useSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { showErrorToast } from '../../ui/toast';
import { useAddresses } from '../addresses/queries';
import { useLevelName } from '../coupons/use-level-name';
import { EntrySheet } from './entry-sheet';
import { useApplyToEvent, type EventDetail } from './queries';
import { useEventStrings } from './strings';

function EntrySheetLoader({ event, onClose }: { event: EventDetail; onClose: () => void }) {
  const { data: addresses, error } = useAddresses();
  return addresses ? (
    <EntrySheet event={event} addresses={addresses} onClose={onClose} />
  ) : (
    <ErrorNotice error={error} />
  );
}

export function ApplyBar({ event }: { event: EventDetail }) {
  const t = useEventStrings();
  const getLevelName = useLevelName();
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();
  const application = useApplyToEvent(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { refusal, levelRequired } = event;

  function startApplication() {
    if (event.type === 'experienceGroup') setIsSheetOpen(true);
    else application.mutate({}, { onError: showErrorToast });
  }

  function getLabel() {
    if (event.entryStatus) return t('entryStatuses.applied');
    return t(event.phase === 'open' ? 'apply' : 'closedButton');
  }

  return (
    <>
      {refusal === 'eventLevelTooLow' && user && levelRequired && (
        <Notice
          message={t('levelTooLow', {
            required: getLevelName(levelRequired),
            current: getLevelName(user.level),
          })}
        />
      )}
      <Button
        label={getLabel()}
        disabled={refusal !== null || event.phase !== 'open'}
        loading={application.isPending}
        requiresNetwork
        onPress={() => requireSignIn(startApplication)}
      />
      {isSheetOpen && refusal === null && (
        <EntrySheetLoader event={event} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
