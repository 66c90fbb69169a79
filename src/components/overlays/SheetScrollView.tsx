import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createStyles } from '../../theme';

/** Covers the rounding of the two measured heights. */
const TOLERANCE = 1;

/** Ends in a hairline where the content is taller than the sheet, to show that it scrolls. */
export function SheetScrollView(props: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeight(part: 'viewport' | 'content', height: number): void {
    heights.current[part] = height;
    setIsOverflowing(heights.current.content > heights.current.viewport + TOLERANCE);
  }

  return (
    <>
      <ScrollView
        {...props}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => updateHeight('viewport', nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => updateHeight('content', height)}
      />
      {isOverflowing && <View style={styles.hairline} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hairline: { height: 1, marginTop: -1, backgroundColor: colors.track },
}));
