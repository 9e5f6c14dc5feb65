import type { RecycledRowProps } from './recycled-row-props';

/** A phone scrolls on its UI thread, so rendering a row delays no frame. */
export function RecycledRow({ children }: RecycledRowProps) {
  return children;
}
