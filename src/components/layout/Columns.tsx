import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme';
import { ColumnWidthContext, useTwoColumnWidth } from './useLayout';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** Between the parts of a column. */
  gap?: keyof typeof spacing;
}

/** Side by side on a tablet, and one below the other on a phone. */
export function Columns({ left, right, gap = 'xl' }: ColumnsProps): ReactElement {
  const width = useTwoColumnWidth();
  const rowGap = spacing[gap];
  return (
    <ColumnWidthContext value={width}>
      <View style={{ flexDirection: width ? 'row' : 'column', columnGap: spacing.md, rowGap }}>
        <View style={{ width, rowGap }}>{left}</View>
        <View style={{ width, rowGap }}>{right}</View>
      </View>
    </ColumnWidthContext>
  );
}
