import { useEffect, useId, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';
import { ConfirmDialog, useIsConfirming } from './confirm';
import { Toast } from './toast';

const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Registers the caller as a layer while it is mounted, and returns whether it is the last one registered. */
function useIsTopmostLayer(): boolean {
  const layerId = useId();
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId]);
  return useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);
}

// The topmost layer draws these: a Modal covers everything outside it, and iOS cannot present sibling Modals.
const overlays = (
  <>
    <Toast />
    <ConfirmDialog />
  </>
);

/** Draws toasts and dialogs for the app's root, or for a screen that the navigator presents as a modal. */
export function OverlayHost() {
  return useIsTopmostLayer() ? overlays : null;
}

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge Modal that is shown while mounted and keeps toasts and dialogs above itself. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const isTopmost = useIsTopmostLayer();
  const isConfirming = useIsConfirming();
  // Phones hide a covered Modal from screen readers by themselves.
  const isCovered = Platform.OS === 'web' && (!isTopmost || isConfirming);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
      {isTopmost && overlays}
    </Modal>
  );
}
