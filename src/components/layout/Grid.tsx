import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { flattenChildren } from './flattenChildren';
import { Stack } from './Stack';
import { useContentWidth } from './useLayout';

interface GridProps extends PropsWithChildren {
  gap: number;
  minColumnWidth: number;
  /** In descending order. The first count that fits the grid's own width is used, or 1. */
  columnCounts: number[];
  isStretching?: boolean;
}

function spansAllColumns(child: ReactElement): boolean {
  return child.type === FullRow || (child.props as { isMultiline?: boolean }).isMultiline === true;
}

/** Only the cells' widths depend on the column count, so a rotation remounts nothing. */
function Grid({
  gap,
  minColumnWidth,
  columnCounts,
  isStretching,
  children,
}: GridProps): ReactElement {
  const [width, setWidth] = useState(useContentWidth());
  const columnCount = columnCounts.find((count) => count * minColumnWidth <= width) ?? 1;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}
    >
      {flattenChildren(children).map(({ key, child }) => (
        <View
          key={key}
          style={{
            width: spansAllColumns(child) ? '100%' : `${100 / columnCount}%`,
            flexGrow: isStretching ? 1 : 0,
            padding: gap / 2,
          }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

export function FullRow({ children }: PropsWithChildren): ReactElement {
  return <Stack>{children}</Stack>;
}

export function FormGrid({ children }: PropsWithChildren): ReactElement {
  const { scale } = useTheme();
  return (
    <Grid gap={spacing.lg} minColumnWidth={140 + 120 * scale} columnCounts={[2]}>
      {children}
    </Grid>
  );
}

/** For a long series of chips with similar labels. */
export function ChipGrid({ children }: PropsWithChildren): ReactElement {
  const { scale } = useTheme();
  return (
    <Grid gap={spacing.sm} minColumnWidth={60 + 90 * scale} columnCounts={[3, 2]}>
      {children}
    </Grid>
  );
}

export function SummaryGrid({
  isStretching = true,
  children,
}: Pick<GridProps, 'isStretching' | 'children'>): ReactElement {
  const { scale } = useTheme();
  return (
    <Grid
      gap={spacing.md}
      minColumnWidth={110 + 30 * scale}
      columnCounts={[4, 2]}
      isStretching={isStretching}
    >
      {children}
    </Grid>
  );
}
