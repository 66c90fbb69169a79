import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../theme';

const MIN_UNSCALED_WIDTH = 250;

export interface Pane {
  kind: 'list' | 'detail';
  width: number;
}

/** Null outside a split view. */
export const PaneContext = createContext<Pane | null>(null);

export function useLayout(): { isWide: boolean; width: number; height: number } {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= sizes.wideLayout, width, height };
}

/** The window's width without the notch and the system's buttons of a phone in landscape. */
export function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right;
}

/** The width between the gutters of the enclosing screen. */
export function useContentWidth(): number {
  const safeWidth = useSafeWidth();
  const paneWidth = useContext(PaneContext)?.width ?? safeWidth;
  return Math.min(paneWidth, sizes.maxContentWidth) - 2 * spacing.gutter;
}

/** True with large text on a small phone, where rows give their icon's space to the text. */
export function useIsNarrow(): boolean {
  return useContentWidth() / useTheme().scale < MIN_UNSCALED_WIDTH;
}
