import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  placeholder?: ReactNode;
  /** Read once, at mount. When false, `children` render at once. */
  enabled?: boolean;
  children: ReactNode;
}

/** Renders `children` in the background, after the rest of the screen has been painted. */
export function Deferred({ placeholder, enabled = true, children }: DeferredProps) {
  const showsChildren = useDeferredValue(true, !enabled);
  return showsChildren ? children : placeholder;
}
