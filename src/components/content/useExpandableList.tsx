import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../controls/Button';

interface ExpandableList<Item> {
  visibleItems: readonly Item[];
  /** Null if every item is visible. */
  showAllButton: ReactElement | null;
}

/** Shortens a long list, so that a block of flats opens as quickly as a house. */
export function useExpandableList<Item>(
  items: readonly Item[],
  initialCount = 4,
): ExpandableList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one item.
  if (isExpanded || items.length <= initialCount + 1)
    return { visibleItems: items, showAllButton: null };
  return {
    visibleItems: items.slice(0, initialCount),
    showAllButton: (
      <Button
        isCompact
        variant="plain"
        label={t('showAll', { total: items.length })}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
