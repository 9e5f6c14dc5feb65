import { useDeferredValue } from 'react';
import type { RecycledRowProps } from './recycled-row-props';

/**
 * Spreads the recycling of a row over several frames: the row stays blank while its new content renders in the
 * background. A row that moves up renders at once, because correcting its height would move the visible rows.
 */
export function RecycledRow(props: RecycledRowProps) {
  const deferredProps = useDeferredValue(props);
  const isPending = props.rowKey !== deferredProps.rowKey && props.rowIndex > deferredProps.rowIndex;
  return (
    <div style={{ height: isPending ? props.estimatedHeight : undefined }}>
      <div hidden={isPending}>{isPending ? deferredProps.children : props.children}</div>
    </div>
  );
}
