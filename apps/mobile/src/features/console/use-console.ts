import { createContext, use, useEffect } from 'react';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import type { ConsoleSection } from './section';

/** The `recordId` while a record is being created. */
export const NEW_RECORD_ID = 'new';

export interface ConsoleState {
  sections: ConsoleSection[];
  sectionTitle: string;
  /** True when the menu, the list and the detail are side by side. */
  isWide: boolean;
  recordId: string | undefined;
  initialSearch: string;
  openSection: (name: string, params?: { id?: string; search?: string }) => void;
  openRecord: (id: string) => void;
  closeRecord: () => void;
  /** Keeps the current record on screen until the returned function is called or the user agrees to leave. */
  blockNavigation: () => () => void;
}

export const ConsoleContext = createContext<ConsoleState | null>(null);

export function useConsole(): ConsoleState {
  const state = use(ConsoleContext);
  if (!state) throw new Error('useConsole must be called inside a console section');
  return state;
}

/** Asks before unsaved changes are lost to another record, another section or another screen. */
export function useConsoleGuard(hasUnsavedChanges: boolean): void {
  const { blockNavigation } = useConsole();
  useUnsavedChangesGuard(hasUnsavedChanges);
  useEffect(() => (hasUnsavedChanges ? blockNavigation() : undefined), [hasUnsavedChanges, blockNavigation]);
}
