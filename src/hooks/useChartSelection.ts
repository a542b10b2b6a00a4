import { useState } from 'react';

interface ChartSelection<Item> {
  selectedIndex: number | null;
  selectedItem: Item | undefined;
  selectIndex: (index: number) => void;
}

/** Tracks the touched item of a chart. The selection clears when `items` changes. */
export function useChartSelection<Item>(items: readonly Item[]): ChartSelection<Item> {
  const [selection, setSelection] = useState<{ items: readonly Item[]; index: number }>();
  const selectedIndex = selection?.items === items ? selection.index : null;
  return {
    selectedIndex,
    selectedItem: selectedIndex === null ? undefined : items[selectedIndex],
    selectIndex: (index) => setSelection({ items, index: Math.min(index, items.length - 1) }),
  };
}
