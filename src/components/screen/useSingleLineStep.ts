import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { textVariants, useTheme, type TextVariant } from '../../theme';
import { useContentWidth } from '../layout/useLayout';

/**
 * Measures `text` inside the returned view before a frame is shown. Returns the index of the first
 * of `variants` in which it takes one line, or their count if it wraps in all.
 */
export function useSingleLineStep(
  text: string | undefined,
  variants: readonly TextVariant[],
): [stepIndex: number, viewRef: RefObject<View | null>] {
  const { scale } = useTheme();
  const viewRef = useRef<View>(null);
  const layoutKey = [text, scale, useContentWidth()].join();
  const [step, setStep] = useState({ layoutKey, index: 0 });
  const index = step.layoutKey === layoutKey ? step.index : 0;
  const variant = variants[index];

  // Runs after every render, because a button that appears beside the text narrows it.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useLayoutEffect(() => {
    if (!variant) return;
    const lineCount =
      (viewRef.current?.offsetHeight ?? 0) / (textVariants[variant].lineHeight * scale);
    if (Math.round(lineCount) > 1) setStep({ layoutKey, index: index + 1 });
  });
  return [index, viewRef];
}
