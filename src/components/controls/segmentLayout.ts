import { textVariants } from '../../theme/typography';
import { estimateTextWidth } from '../content/textWidth';
import type { Option } from '../types';

export type SegmentLayout = 'equal' | 'proportional' | 'condensed' | 'stacked';

/** A segment's width besides its label. The padding also covers the error of the estimate. */
const WIDTHS = { equalPadding: 28, padding: 16, condensedPadding: 12, icon: 24 };

/** The first layout that keeps all options in one row of `width`, or else a row for each. */
export function selectSegmentLayout(
  options: readonly Pick<Option<string>, 'label' | 'icon'>[],
  width: number,
  scale: number,
): SegmentLayout {
  function listWidths(variant: 'label' | 'small', padding: number): number[] {
    const fontSize = textVariants[variant].fontSize * scale;
    return options.map(
      ({ label, icon }) => estimateTextWidth(label, fontSize) + padding + (icon ? WIDTHS.icon : 0),
    );
  }
  const fitsRow = (widths: number[]): boolean =>
    widths.reduce((sum, next) => sum + next, 0) <= width;

  const equalWidth = Math.max(...listWidths('label', WIDTHS.equalPadding));
  if (equalWidth * options.length <= width) return 'equal';
  if (fitsRow(listWidths('label', WIDTHS.padding))) return 'proportional';
  return fitsRow(listWidths('small', WIDTHS.condensedPadding)) ? 'condensed' : 'stacked';
}
