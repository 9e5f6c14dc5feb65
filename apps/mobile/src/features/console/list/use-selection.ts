import { useState } from 'react';

/** Only items that are listed now count as selected, so a bulk action never reaches one that a filter hides. */
export function useSelection<Item extends { id: string | number }>(items: Item[]) {
  const [selectedIds, setSelectedIds] = useState<Item['id'][]>([]);
  const isSelected = (item: Item) => selectedIds.includes(item.id);
  const selectedItems = items.filter(isSelected);

  return {
    selectedItems,
    isSelected,
    areAllSelected: items.length > 0 && selectedItems.length === items.length,
    setSelected: (item: Item, selected: boolean) =>
      setSelectedIds((ids) => (selected ? [...ids, item.id] : ids.filter((id) => id !== item.id))),
    setAllSelected: (selected: boolean) => setSelectedIds(selected ? items.map((item) => item.id) : []),
  };
}
