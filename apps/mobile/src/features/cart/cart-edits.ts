import { getSkuId } from '@mall/core/cart/cart-lines';
import type { Cart, CartLineInput, StoredCartLine } from '@mall/core/contract/cart';
import { replaceEqualDeep } from '@tanstack/react-query';

export type CartEdit =
  | { type: 'quantity'; lineId: string; qty: number }
  | { type: 'selection'; lineIds: string[]; isSelected: boolean }
  | { type: 'removal'; lineIds: string[] };

/** A member's cart on the server, or a guest's on the device. Every call resolves to the priced cart. */
export interface CartStore {
  load: () => Promise<Cart>;
  addLine: (line: CartLineInput) => Promise<Cart>;
  saveEdit: (edit: CartEdit) => Promise<Cart>;
}

export function applyEdit<Line extends StoredCartLine>(lines: Line[], edit: CartEdit): Line[] {
  switch (edit.type) {
    case 'quantity':
      return lines.map((line) => (getSkuId(line) === edit.lineId ? { ...line, qty: edit.qty } : line));
    case 'selection':
      return lines.map((line) =>
        edit.lineIds.includes(getSkuId(line)) ? { ...line, isSelected: edit.isSelected } : line,
      );
    case 'removal':
      return lines.filter((line) => !edit.lineIds.includes(getSkuId(line)));
  }
}

/** Shows edits that the server has not answered yet. Amounts stay as they are until it prices them. */
export function previewEdits(groups: Cart['groups'], edits: CartEdit[]): Cart['groups'] {
  // An unchanged group keeps its identity, so that it does not render again.
  return groups
    .map((group) => replaceEqualDeep(group, { ...group, lines: edits.reduce(applyEdit, group.lines) }))
    .filter((group) => group.lines.length > 0);
}
