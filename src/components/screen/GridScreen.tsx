import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { Row } from '../layout/Stack';
import { ColumnWidthContext, IsGridCellContext, useTwoColumnWidth } from '../layout/useLayout';
import { ListScreen } from './ListScreen';

const COLUMN_COUNT = 2;

type GridScreenProps<Item> = Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'getItemType' | 'isJoinedToNext'
>;

/** A list with no detail beside it, which fills a tablet with two columns. */
export function GridScreen<Item>(props: GridScreenProps<Item>): ReactElement {
  const { items, getKey, renderItem } = props;
  const columnWidth = useTwoColumnWidth();
  if (columnWidth === null) return <ListScreen {...props} />;

  return (
    <ListScreen
      {...props}
      items={items && splitIntoChunks(items, COLUMN_COUNT)}
      getKey={(row) => row.map(getKey).join()}
      renderItem={(row, rowIndex) => (
        <ColumnWidthContext value={columnWidth}>
          <Row gap="md" align="stretch">
            {row.map((item, columnIndex) => (
              <View key={columnIndex} style={{ width: columnWidth }}>
                <IsGridCellContext value>
                  {renderItem(item, rowIndex * COLUMN_COUNT + columnIndex)}
                </IsGridCellContext>
              </View>
            ))}
          </Row>
        </ColumnWidthContext>
      )}
    />
  );
}
