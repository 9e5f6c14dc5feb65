import { useEffect, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { createAccountStore } from '../../platform/session';

/** Keeps the unsent values of a flat form on the device, by key. Mount the form once `useIsLoaded` is true. */
export function createFormDrafts<Values extends object>(storeName: string) {
  const store = createAccountStore<Partial<Record<string, Values>>>(storeName, {});

  function useIsLoaded(): boolean {
    return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
  }

  function useAutosave(draftKey: string, values: Values, unchangedValues: Values) {
    const draft = shallow(values, unchangedValues) ? undefined : values;
    useEffect(() => {
      store.setState({ [draftKey]: draft });
    }, [draftKey, draft]);
  }

  return {
    useIsLoaded,
    useAutosave,
    readDraft: (draftKey: string) => store.getState()[draftKey],
    clearDraft: (draftKey: string) => void store.setState({ [draftKey]: undefined }),
  };
}
