import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm';
import { Toast } from './toast';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Draws the toast and the confirm dialog. The app's root and every Modal hold one, and only the last mounted
 * is active, because a Modal covers everything outside it and iOS presents a Modal only from the topmost one.
 */
export function OverlayHost() {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isTopmost) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
