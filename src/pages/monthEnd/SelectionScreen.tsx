import type { ComponentProps, ReactElement } from 'react';
import { GridScreen, ListCard } from '../../components';
import { SelectAllHeader } from '../district/SelectAllHeader';
import type { Selection } from './useSelection';

export type SelectionCard = ComponentProps<typeof ListCard>;

interface SelectionScreenProps<Item> extends Omit<
  ComponentProps<typeof GridScreen<Item>>,
  'items' | 'getKey' | 'renderItem'
> {
  selection: Selection<Item>;
  /** Describes the selected items, beside "Select all". */
  summary: string;
  /** A tap toggles a selectable item, so `onPress` applies only to the others. */
  describeItem(item: Item): SelectionCard;
}

/** A multi-select list of cards, in two columns on a tablet. */
export function SelectionScreen<Item>({
  selection,
  summary,
  describeItem,
  listHeader,
  ...screen
}: SelectionScreenProps<Item>): ReactElement {
  const { items, getKey, selectableItems, selectedItems, isSelected, setSelected } = selection;

  function renderCard(item: Item): ReactElement {
    const card = describeItem(item);
    const isChecked = isSelected(item);
    const onPress = isChecked === undefined ? card.onPress : () => setSelected([item], !isChecked);
    return <ListCard {...card} isChecked={isChecked} onPress={onPress} />;
  }

  return (
    <GridScreen
      avoidsKeyboard={false}
      {...screen}
      items={items}
      getKey={getKey}
      renderItem={renderCard}
      listHeader={
        <>
          {listHeader}
          {selectableItems.length > 0 && (
            <SelectAllHeader
              title={summary}
              isAllSelected={selectedItems.length === selectableItems.length}
              onChange={(isAllSelected) => setSelected(selectableItems, isAllSelected)}
            />
          )}
        </>
      }
    />
  );
}
