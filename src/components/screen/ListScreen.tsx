import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { LoadingState } from '../feedback/LoadingState';
import { contentColumn } from './contentColumn';
import { ListCell } from './ListCell';
import { FIRST_DRAW, useDrawDistance } from './offscreenContent';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Idle rows stay mounted, and render again whenever the items change. */
const MAX_IDLE_ROW_COUNT = 2;

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactNode;
  getKey(item: Item): string;
  /** Rows are recycled within their type. */
  getItemType?(item: Item): string;
  /** True for a row that forms one card with the next. */
  isJoinedToNext?(item: Item): boolean;
  onEndReached?(): void;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  empty?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

export function ListScreen<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  isJoinedToNext,
  onEndReached,
  listHeader,
  listFooter,
  empty,
  scrollResetKey,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const drawDistance = useDrawDistance(items);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // FlashList renders every row again when this function changes.
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View style={[styles.item, !isJoinedToNext?.(item) && styles.gap]}>
        {renderItem(item, index)}
      </View>
    ),
    [renderItem, isJoinedToNext],
  );

  return (
    <ScreenFrame
      {...frame}
      renderBody={({ padding, headerHeight, onScroll }) => (
        <FlashList
          CellRendererComponent={ListCell}
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          getItemType={getItemType}
          renderItem={renderRow}
          ListHeaderComponent={
            <View style={{ paddingTop: padding.paddingTop }}>
              {listHeader ? <View style={styles.block}>{listHeader}</View> : null}
            </View>
          }
          ListEmptyComponent={<View style={styles.block}>{items ? empty : <LoadingState />}</View>}
          ListFooterComponent={
            <View style={[styles.block, { paddingBottom: padding.paddingBottom }]}>
              {listFooter}
            </View>
          }
          overrideProps={FIRST_DRAW}
          drawDistance={drawDistance}
          maxItemsInRecyclePool={MAX_IDLE_ROW_COUNT}
          onEndReached={onEndReached}
          onEndReachedThreshold={1.5}
          onScroll={onScroll}
          // Anchoring would scroll a row that is inserted at the top out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          scrollIndicatorInsets={{ top: headerHeight }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: contentColumn,
  gap: { paddingBottom: spacing.md },
  block: { ...contentColumn, gap: spacing.md, paddingBottom: spacing.md },
});
