import LogOut from 'lucide-react-native/icons/log-out';
import { api, isTransientError } from '../../../platform/api';
import { openTab } from '../../../platform/navigation';
import { endSession, getSessionTransport } from '../../../platform/session';
import { askConfirmation } from '../../../ui/confirm';
import { ListRow } from '../../../ui/list-row';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';

async function revokeSession(): Promise<void> {
  try {
    await api.delete('/api/session');
  } catch (error) {
    // A phone can discard its token offline, but only the server can remove a browser's HttpOnly cookie.
    if (!isTransientError(error) || getSessionTransport() === 'cookie') throw error;
  }
}

export function SignOutRow() {
  const t = useAccountStrings();

  async function confirmAndSignOut() {
    if (!(await askConfirmation({ title: t('account.signOutQuestion'), confirmLabel: t('account.signOut') })))
      return;
    await revokeSession();
    openTab('My');
    await endSession();
    showToast(t('account.signedOut'));
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('account.signOut')}
      onPress={() => confirmAndSignOut().catch(showErrorToast)}
    />
  );
}
