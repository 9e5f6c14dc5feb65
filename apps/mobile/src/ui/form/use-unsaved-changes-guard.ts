import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { askConfirmation } from '../confirm';
import { useFormStrings } from './strings';

export function confirmDiscard(): Promise<boolean> {
  const t = useFormStrings.translate;
  return askConfirmation({
    title: t('discardTitle'),
    message: t('discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    destructive: true,
  });
}

/** Asks before the screen is removed by Back, a swipe or a navigation reset, and before a browser tab closes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return undefined;
    const preventUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);
}
