import type { PermissionResponse } from 'expo';
import type { PermissionState } from './services';

/** Android prompts again after a first refusal, so only a final refusal counts as `denied`. */
export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The answer to a prompt is never `undetermined`, so that the caller shows its fallback. */
export function toPromptResult({ granted }: PermissionResponse): PermissionState {
  return granted ? 'granted' : 'denied';
}

export function createFixedPermission(state: PermissionState) {
  return { getPermission: () => Promise.resolve(state), requestPermission: () => Promise.resolve(state) };
}
