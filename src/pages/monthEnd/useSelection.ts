import { useMemo, useState } from 'react';

/** Declare it at module level. */
export interface SelectionRules<Item> {
  getKey(item: Item): string;
  /** By default every item can be selected. */
  isSelectable?(item: Item): boolean;
  /** By default every selectable item starts selected. */
  isPreselected?(item: Item): boolean;
}

export interface Selection<Item> extends Pick<SelectionRules<Item>, 'getKey'> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  selectableItems: Item[];
  selectedItems: Item[];
  /** Undefined for an item that cannot be selected. */
  isSelected(item: Item): boolean | undefined;
  setSelected(items: readonly Item[], isSelected: boolean): void;
}

/** Keeps the user's choices by key, so that they survive a refresh of `items`. */
export function useSelection<Item>(
  items: readonly Item[] | undefined,
  rules: SelectionRules<Item>,
): Selection<Item> {
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  return useMemo(() => {
    const { getKey, isSelectable = () => true, isPreselected = () => true } = rules;
    const isSelected = (item: Item): boolean | undefined =>
      isSelectable(item) ? (choices.get(getKey(item)) ?? isPreselected(item)) : undefined;
    const selectableItems = (items ?? []).filter(isSelectable);
    return {
      items,
      getKey,
      selectableItems,
      selectedItems: selectableItems.filter(isSelected),
      isSelected,
      setSelected(changedItems, value) {
        const changes = changedItems.map((item) => [getKey(item), value] as const);
        setChoices((previous) => new Map([...previous, ...changes]));
      },
    };
  }, [items, rules, choices]);
}
