import { createContext, useContext } from 'react';
import type { View } from 'react-native';

type ScrollIntoView = (view: View | null) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

/** Scrolls the enclosing screen until `view` is visible. The first call in a frame wins. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}

export const HeaderHeightContext = createContext(0);

/** Changes once the header is measured, which moves the screen's content. */
export function useHeaderHeight(): number {
  return useContext(HeaderHeightContext);
}
