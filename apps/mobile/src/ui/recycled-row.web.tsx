import { useDeferredValue, useEffect, useRef, useState, type CSSProperties } from 'react';
import type { RecycledRowProps } from './recycled-row-props';

const NEAR_VIEWPORT_OPTIONS = { rootMargin: '280px', scrollMargin: '280px' };
const SUPPORTS_CONTENT_VISIBILITY = CSS.supports('content-visibility', 'hidden');

/** With `auto`, a blank row keeps its previous height. That is often the next height too, which saves a layout. */
function getRowStyle(isBlank: boolean, estimatedHeight: number): CSSProperties {
  if (!SUPPORTS_CONTENT_VISIBILITY) return { height: isBlank ? estimatedHeight : undefined };
  return {
    containIntrinsicHeight: `auto ${estimatedHeight}px`,
    contentVisibility: isBlank ? 'hidden' : undefined,
  };
}

/**
 * Spreads the recycling of a row over several frames: the row stays blank while its new content renders in the
 * background, unless it comes near the viewport first. A row that moves up renders at once, because correcting its
 * height would move the visible rows.
 */
export function RecycledRow(props: RecycledRowProps) {
  const { rowKey, rowIndex, estimatedHeight, children } = props;
  const deferredProps = useDeferredValue(props);
  const rowRef = useRef<HTMLDivElement>(null);
  const [urgentRowKey, setUrgentRowKey] = useState<string>();
  const hasMovedDown = rowKey !== deferredProps.rowKey && rowIndex > deferredProps.rowIndex;
  const isBlank = hasMovedDown && rowKey !== urgentRowKey;

  useEffect(() => {
    if (!isBlank || !rowRef.current) return;
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setUrgentRowKey(rowKey);
    }, NEAR_VIEWPORT_OPTIONS);
    observer.observe(rowRef.current);
    return () => observer.disconnect();
  }, [isBlank, rowKey]);

  return (
    <div ref={rowRef} style={getRowStyle(isBlank, estimatedHeight)}>
      <div hidden={isBlank}>{isBlank ? deferredProps.children : children}</div>
    </div>
  );
}
