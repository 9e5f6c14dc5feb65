import { useCallback, useEffect, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { confirmDiscard } from '../../ui/form/use-unsaved-changes-guard';

type ConsoleLocation = NonNullable<ScreenProps<'Console'>['route']['params']>;

/**
 * The section and record to show. A wide console opens a record by changing its params, which React Navigation
 * cannot prevent, so a location with unsaved changes stays on screen until the user agrees to leave it.
 */
export function useConsoleLocation({ route, navigation }: ScreenProps<'Console'>) {
  const [blockedLocations, setBlockedLocations] = useState<ConsoleLocation[]>([]);
  const [blockedLocation] = blockedLocations;
  const { section, id, search } = blockedLocation ?? route.params ?? {};
  const isLeaving = section !== route.params?.section || id !== route.params?.id;

  useEffect(() => {
    if (!isLeaving || !blockedLocation) return;
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) setBlockedLocations([]);
      else navigation.setParams(blockedLocation);
    });
  }, [isLeaving, blockedLocation, navigation]);

  const blockNavigation = useCallback(() => {
    const location = { section, id, search };
    setBlockedLocations((locations) => [...locations, location]);
    return () => setBlockedLocations((locations) => locations.filter((other) => other !== location));
  }, [section, id, search]);

  return {
    sectionName: section,
    recordId: id,
    initialSearch: search ?? '',
    isBlocked: blockedLocation !== undefined,
    blockNavigation,
  };
}
