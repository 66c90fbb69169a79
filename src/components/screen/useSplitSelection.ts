import { useState } from 'react';
import { useLayout } from '../layout/useLayout';

interface SplitSelection<Item> {
  /** The detail pane's item. It outlasts a narrow layout, so turning a tablet loses no input. */
  selection: Item | null;
  /** The item to mark in the list: `selection` while its pane is visible. */
  visibleSelection: Item | null;
  setSelection: (item: Item | null) => void;
  /** Keeps its identity between renders if `openScreen` does. */
  openItem: (item: Item) => void;
}

/** Opens an item in the detail pane of a `SplitView`, or by `openScreen` in a narrow layout. */
export function useSplitSelection<Item>(openScreen: (item: Item) => void): SplitSelection<Item> {
  const { isWide } = useLayout();
  const [selection, setSelection] = useState<Item | null>(null);
  return {
    selection,
    visibleSelection: isWide ? selection : null,
    setSelection,
    openItem: isWide ? setSelection : openScreen,
  };
}
