import { createContext, useContext } from 'react';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../theme';

const MIN_UNSCALED_WIDTH = 250;
const MIN_COLUMN_WIDTH = 324;

export interface Pane {
  kind: 'list' | 'detail';
  width: number;
}

/** `useWindowDimensions` would add a listener for each row and text that asks. */
export const WindowSizeContext = createContext(Dimensions.get('window'));

/** Null outside a split view. */
export const PaneContext = createContext<Pane | null>(null);

/** Null outside one of two columns. */
export const ColumnWidthContext = createContext<number | null>(null);

/** True in a grid's cell, where a card grows to the height of its neighbour. */
export const IsGridCellContext = createContext(false);

export function useLayout(): { isWide: boolean; width: number; height: number } {
  const { width, height } = useContext(WindowSizeContext);
  return { isWide: width >= sizes.wideLayout, width, height };
}

/** The window's width without the notch and the system's buttons of a phone in landscape. */
export function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useContext(WindowSizeContext).width - left - right;
}

/** The width between the gutters of the enclosing screen, or that of the enclosing column. */
export function useContentWidth(): number {
  const safeWidth = useSafeWidth();
  const paneWidth = useContext(PaneContext)?.width ?? safeWidth;
  const columnWidth = useContext(ColumnWidthContext);
  return columnWidth ?? Math.min(paneWidth, sizes.maxContentWidth) - 2 * spacing.gutter;
}

/** The width of each of two columns, or null where they would be narrower than a small phone's. */
export function useTwoColumnWidth(): number | null {
  const columnWidth = (useContentWidth() - spacing.md) / 2;
  return columnWidth >= MIN_COLUMN_WIDTH ? columnWidth : null;
}

/** True with large text on a small phone, where rows give their icon's space to the text. */
export function useIsNarrow(): boolean {
  return useContentWidth() / useTheme().scale < MIN_UNSCALED_WIDTH;
}
