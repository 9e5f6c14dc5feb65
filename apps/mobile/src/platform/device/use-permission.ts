import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getDeviceServices } from './current-services';
import type { PermissionName, PermissionState } from './services';

/**
 * `state` is undefined until it has been read. As a query, it is read again when the app returns to
 * the foreground, which picks up a change made in the system settings.
 */
export function usePermission(name: PermissionName) {
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => getDeviceServices()[name].getPermission(),
  });

  const request = useCallback(async () => {
    const state = await getDeviceServices()[name].requestPermission();
    queryClient.setQueryData(['permission', name], state);
    return state;
  }, [name, queryClient]);

  const state: PermissionState | undefined = isError ? 'unavailable' : data;
  return { state, request };
}
