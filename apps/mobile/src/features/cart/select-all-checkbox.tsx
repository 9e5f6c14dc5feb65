import type { CartLine } from '@mall/core/contract/cart';
import { useIsOnline } from '../../platform/api';
import { Checkbox } from '../../ui/choice';
import type { CartEdit } from './cart-edits';

interface SelectAllCheckboxProps {
  label: string;
  hideLabel?: boolean;
  lines: CartLine[];
  onEdit: (edit: CartEdit) => void;
}

/** Selects or deselects those of `lines` that can be ordered. */
export function SelectAllCheckbox({ lines, onEdit, ...labelProps }: SelectAllCheckboxProps) {
  const isOnline = useIsOnline();
  const orderableLines = lines.filter((line) => line.problem === null);
  const lineIds = orderableLines.map((line) => line.id);
  return (
    <Checkbox
      {...labelProps}
      value={lineIds.length > 0 && orderableLines.every((line) => line.isSelected)}
      disabled={!isOnline || lineIds.length === 0}
      onChange={(isSelected) => onEdit({ type: 'selection', lineIds, isSelected })}
    />
  );
}
