import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../theme';
import { contentColumn } from './contentColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';

export interface ScreenProps extends ScreenFrameProps {
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  isScrollable = true,
  scrollRef,
  children,
  ...frame
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...frame}
      renderBody={(layout) =>
        isScrollable ? (
          <ScrollBody ref={scrollRef} layout={layout}>
            <View style={[styles.scrolling, layout.padding]}>{children}</View>
          </ScrollBody>
        ) : (
          <View style={[styles.fixed, layout.padding]}>{children}</View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  scrolling: { ...contentColumn, flexGrow: 1, gap: spacing.xl },
  fixed: { ...contentColumn, flex: 1, gap: spacing.xl },
});
