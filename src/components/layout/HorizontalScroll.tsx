import { useContext, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';
import { SurfaceContext } from './surface';

/** A row that scrolls through its container's side padding, up to the edges. */
export function HorizontalScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const padding = useContext(SurfaceContext) === 'card' ? spacing.lg : spacing.gutter;
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -padding }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: padding }}
    />
  );
}
