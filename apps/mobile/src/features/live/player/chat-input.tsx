import { useRequireSignIn, useSession } from '../../../platform/session';
import { Button } from '../../../ui/button';
import { DarkTheme } from '../../../ui/dark-theme';
import { Stack } from '../../../ui/layout';
import { GUTTER } from '../../../ui/tokens';
import { ChatComposer } from '../chat-composer';
import type { LiveState } from '../queries';
import { useLiveStrings } from '../strings';

export function ChatInput({ state }: { state: LiveState }) {
  const t = useLiveStrings();
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();
  return (
    <DarkTheme>
      <Stack paddingX={GUTTER}>
        {user ? (
          <ChatComposer state={state} />
        ) : (
          <Button variant="neutral" label={t('chat.signIn')} onPress={() => requireSignIn(() => undefined)} />
        )}
      </Stack>
    </DarkTheme>
  );
}
