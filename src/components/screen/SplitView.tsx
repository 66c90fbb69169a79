import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { clampNumber } from '../../domain/numbers/clampNumber';
import { createStyles, sizes } from '../../theme';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { PaneContext, useLayout, useSafeWidth, type Pane } from '../layout/useLayout';

const LIST_WIDTH = { min: sizes.minListWidth, max: 440, ratio: 0.38 };

interface SplitViewProps<Item> {
  /** `selection` is null in a narrow layout. `openItem` keeps its identity between renders. */
  renderList(selection: Item | null, openItem: (item: Item) => void): ReactNode;
  renderDetail(item: Item, closeDetail: () => void): ReactNode;
  /** Opens an item in a narrow layout. */
  openScreen(item: Item): void;
  /** Becomes the selection whenever it changes. */
  requestedItem?: Item;
  /**
   * Becomes the selection if there is none, so its detail must open without a side effect.
   * Undefined while the list loads, and null if it has no such item.
   */
  defaultItem?: Item | null;
  /** Fills the detail pane while there is nothing to select. Without it the list fills the width. */
  placeholder?: ReactNode;
  /** Uses the narrow layout at any width. */
  isListFullWidth?: boolean;
}

/** A list whose items open beside it in a wide layout, and as a screen of their own otherwise. */
export function SplitView<Item>({
  renderList,
  renderDetail,
  openScreen,
  requestedItem,
  defaultItem,
  placeholder,
  isListFullWidth = false,
}: SplitViewProps<Item>): ReactElement {
  const styles = useStyles();
  const [selection, setSelection] = useState<Item | null>(null);
  const canSplit = useLayout().isWide && !isListFullWidth;
  const hasDetail = selection !== null || defaultItem !== null || placeholder !== undefined;
  const isWide = canSplit && hasDetail;
  const insets = useSafeAreaInsets();
  const width = useSafeWidth();
  const listWidth = isWide
    ? clampNumber(Math.round(width * LIST_WIDTH.ratio), LIST_WIDTH.min, LIST_WIDTH.max)
    : width;
  const listPane = useMemo<Pane>(() => ({ kind: 'list', width: listWidth }), [listWidth]);
  const detailPane = useMemo<Pane>(
    () => ({ kind: 'detail', width: width - listWidth }),
    [width, listWidth],
  );

  // A small tablet is wide in landscape only. Its detail pane stays mounted when it is turned.
  const [hasBeenWide, setHasBeenWide] = useState(isWide);
  if (isWide && !hasBeenWide) setHasBeenWide(true);

  // A deleted item remains the default until its list has been refreshed.
  const [closedItem, setClosedItem] = useState<Item | null>(null);
  if (isWide && !selection && defaultItem && !shallowEqual(defaultItem, closedItem)) {
    setSelection(defaultItem);
  }
  const openItem = useLatestCallback((item: Item) =>
    canSplit ? setSelection(item) : openScreen(item),
  );
  const closeDetail = useLatestCallback(() => {
    setClosedItem(selection);
    setSelection(null);
  });
  useEffect(() => {
    if (requestedItem) setSelection(requestedItem);
  }, [requestedItem]);

  return (
    <View style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={{ width: listWidth }}>
        <PaneContext value={listPane}>
          {renderList(isWide ? selection : null, openItem)}
        </PaneContext>
      </View>
      {hasBeenWide && (
        <View style={isWide ? styles.detail : styles.hidden}>
          <PaneContext value={detailPane}>
            <ErrorBoundary>
              {selection ? (
                renderDetail(selection, closeDetail)
              ) : (
                <View style={styles.empty}>{defaultItem === null && placeholder}</View>
              )}
            </ErrorBoundary>
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.track },
  hidden: { display: 'none' },
  empty: { flex: 1, justifyContent: 'center' },
}));
