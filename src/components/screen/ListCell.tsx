import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. FlashList throws if a layout event arrives for a row that
 * has since left the list, so each event goes to the cell's current row, or to none.
 */
export function ListCell({
  onLayout,
  index,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
