import { useNavigation, usePreventRemove } from '@react-navigation/native';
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

/** Asks before the screen is removed by Back, a swipe or a navigation reset. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
