import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { getCenter, type Box, type Size } from '../../domain/drawing/geometry';
import { toPoints, type Mark, type StampMark, type TextMark } from '../../domain/drawing/marks';
import { buildShapePath } from '../../domain/drawing/strokePath';
import { layOutText, LINE_HEIGHT_EM } from '../../domain/drawing/textLayout';
import type { Drawing } from '../../domain/drawing/tools';
import { fonts } from '../../theme';
import { getContrastingInk, INK_VALUES, PAPER_COLOR, STAMP_GRID, STAMP_PATHS } from './ink';

const BASELINE_EM = 0.98;
const OUTLINE_WIDTH_EM = 0.2;

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}

function TextShape({ mark, canvasSize }: { mark: TextMark; canvasSize: Size }): ReactElement {
  const { lines, fontSize, box } = layOutText(mark, canvasSize);
  const lineElements = lines.map((line, index) => (
    <SvgText
      key={index}
      x={getCenter(box).x}
      y={box.y + (index * LINE_HEIGHT_EM + BASELINE_EM) * fontSize}
      fontFamily={`${fonts.bold}, sans-serif`}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {line}
    </SvgText>
  ));
  // Drawn twice, because a stroke would cover the edges of the fill.
  return (
    <>
      <G
        {...ROUND_STROKE}
        stroke={getContrastingInk(mark.color)}
        strokeWidth={OUTLINE_WIDTH_EM * fontSize}
      >
        {lineElements}
      </G>
      <G fill={INK_VALUES[mark.color]}>{lineElements}</G>
    </>
  );
}

function StampShape({
  mark: { x, y, angle, size, stamp, color },
}: {
  mark: StampMark;
}): ReactElement {
  const offset = -STAMP_GRID / 2;
  return (
    <Path
      {...ROUND_STROKE}
      d={STAMP_PATHS[stamp]}
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${size / STAMP_GRID}) translate(${offset} ${offset})`}
      fill={PAPER_COLOR}
      stroke={INK_VALUES[color]}
      strokeWidth={1.3}
    />
  );
}

const MarkShape = memo(function MarkShape({ mark, ...canvasSize }: { mark: Mark } & Size) {
  if (mark.kind === 'text') return <TextShape mark={mark} canvasSize={canvasSize} />;
  if (mark.kind === 'stamp') return <StampShape mark={mark} />;
  return (
    <Path
      {...ROUND_STROKE}
      d={buildShapePath(mark.kind, toPoints(mark.coordinates), mark.size)}
      stroke={INK_VALUES[mark.color]}
      strokeWidth={mark.size}
    />
  );
});

/** Fills its parent with the part `box` of a drawing, or with all of it. */
export function MarksSvg({ marks, canvasSize, box }: Drawing & { box?: Box }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(box ?? { x: 0, y: 0, ...canvasSize })}>
      {marks.map((mark) => (
        <MarkShape key={mark.id} mark={mark} width={canvasSize.width} height={canvasSize.height} />
      ))}
    </Svg>
  );
}
