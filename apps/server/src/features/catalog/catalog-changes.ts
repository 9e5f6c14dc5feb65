import { defineServerState } from '../../platform/cluster/server-state.ts';
import type { Context } from '../../platform/context.ts';

type ChangeListener = (context: Context, productIds: string[] | 'all') => void;

const getListeners = defineServerState(() => new Set<ChangeListener>());

/** Lets a higher feature invalidate what it cached from the catalogue. Call it from the feature's `onStart`. */
export function onCatalogChange(context: Context, listener: ChangeListener): void {
  getListeners(context).add(listener);
}

/** Call it in the transaction that edits products, or with `'all'` for a seller or a category. */
export function announceCatalogChange(context: Context, productIds: string[] | 'all'): void {
  for (const listener of getListeners(context)) listener(context, productIds);
}
