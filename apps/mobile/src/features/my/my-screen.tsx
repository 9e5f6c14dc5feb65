import { useQueryClient } from '@tanstack/react-query';
import { refreshSession, useSession } from '../../platform/session';
import { Screen } from '../../ui/screen';
import { SignOutRow } from '../accounts/account/sign-out-row';
import { CartButton } from '../cart/cart-button';
import { InboxButton } from '../notifications/inbox-button';
import { BusinessDetails } from '../policies/business-details';
import { CallRow } from './call-row';
import { GuestGreeting, MemberGreeting } from './greeting';
import { MenuGroup } from './menu-group';
import { Shortcuts } from './shortcuts';
import { useMyStrings } from './strings';

export default function MyScreen() {
  const t = useMyStrings();
  const { user } = useSession();
  const queryClient = useQueryClient();

  return (
    <Screen
      title={t('title')}
      padded
      actions={
        <>
          <InboxButton />
          <CartButton />
        </>
      }
      onRefresh={() => Promise.all([refreshSession(), queryClient.invalidateQueries()])}
    >
      {user ? <MemberGreeting user={user} /> : <GuestGreeting />}
      <Shortcuts />
      <MenuGroup name="shopping" />
      <MenuGroup name="activity" />
      <MenuGroup name="support">
        <CallRow />
      </MenuGroup>
      <MenuGroup name="general">{user && <SignOutRow />}</MenuGroup>
      <BusinessDetails />
    </Screen>
  );
}
