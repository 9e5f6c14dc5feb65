import { hashKey } from '@tanstack/react-query';

export function isSameValue(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

/**
 * A three-way merge by field. A field that the local editor changed from `base` keeps their value, and every
 * other field takes the value in `remote`.
 */
export function mergeEdits<Values extends object>(base: Values, local: Values, remote: Values) {
  const mergedValues = { ...remote };
  const remotelyChangedNames: string[] = [];
  for (const name in remote) {
    if (isSameValue(local[name], remote[name])) continue;
    if (!isSameValue(local[name], base[name])) mergedValues[name] = local[name];
    if (!isSameValue(remote[name], base[name])) remotelyChangedNames.push(name);
  }
  return { mergedValues, remotelyChangedNames };
}
