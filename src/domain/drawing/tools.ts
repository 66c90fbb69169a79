import { clampNumber } from '../numbers/clampNumber';
import { clipBox, containsPoint, getCenter, getDistance, type Point, type Size } from './geometry';
import { getMarkBox, listTouchedMarks } from './markBounds';
import {
  getOriginId,
  isMovable,
  roundPoint,
  toCoordinates,
  type InkColor,
  type Mark,
  type MovableMark,
  type Stamp,
  type StrokeKind,
  type TextMark,
} from './marks';

export type Tool = StrokeKind | 'text' | 'stamp' | 'eraser' | 'move';

export const WEIGHTS = ['thin', 'medium', 'thick'] as const;
export type Weight = (typeof WEIGHTS)[number];

/** In canvas units. */
export const MARK_SIZES: Record<Weight, Record<'stroke' | 'text' | 'stamp', number>> = {
  thin: { stroke: 3, text: 30, stamp: 70 },
  medium: { stroke: 7, text: 42, stamp: 100 },
  thick: { stroke: 15, text: 62, stamp: 150 },
};

/** In screen points: the eraser's radius, and the distance below which a drag is a tap. */
export const TOUCH_RADIUS = 10;

const STAMP_ROTATION_STEP = 45;

export interface ToolSettings {
  tool: Tool;
  color: InkColor;
  weight: Weight;
  stamp: Stamp;
}

/** One finger's contact with the canvas, in canvas units. */
export interface Trace {
  points: Point[];
  /** `TOUCH_RADIUS` at the zoom of that moment. */
  radius: number;
  /** The text or stamp on which it began, if the tool moves marks. */
  targetId: string | null;
}

export interface Drawing {
  marks: readonly Mark[];
  canvasSize: Size;
}

/** Either the new marks, or a text for the user to type or correct. */
type TraceResult = { marks: Mark[] } | { textToEdit: TextMark };

export function canMoveMarks(tool: Tool): boolean {
  return tool === 'move' || tool === 'text' || tool === 'stamp';
}

export function replaceMark(marks: readonly Mark[], id: string, replacement: Mark | null): Mark[] {
  const otherMarks = marks.filter((mark) => mark.id !== id);
  if (!replacement) return otherMarks;
  const replacedMark = marks.find((mark) => mark.id === id);
  const origin = replacedMark && { originId: getOriginId(replacedMark) };
  return [...otherMarks, { ...replacement, ...origin }];
}

/** Returns null if `trace` has no effect. `id` is for the mark that it creates or changes. */
export function applyTrace(
  drawing: Drawing,
  { tool, color, weight, stamp }: ToolSettings,
  { points, radius, targetId }: Trace,
  id: string,
): TraceResult | null {
  const { marks, canvasSize } = drawing;
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return null;
  const isTap = getDistance(start, end) < radius;
  const startsOnCanvas = containsPoint({ x: 0, y: 0, ...canvasSize }, start);
  const sizes = MARK_SIZES[weight];

  const target = marks.filter(isMovable).find((mark) => mark.id === targetId);
  if (target && isTap) return tapMark(drawing, target, id);
  if (target) return moveMark(drawing, target, { x: end.x - start.x, y: end.y - start.y }, id);

  switch (tool) {
    case 'pen':
    case 'line':
    case 'arrow': {
      if (isTap && tool !== 'pen') return null;
      const coordinates = toCoordinates(tool === 'pen' ? points : [start, end]);
      return addMark(drawing, { id, kind: tool, color, size: sizes.stroke, coordinates });
    }
    case 'text': {
      if (!isTap || !startsOnCanvas) return null;
      const center = roundPoint(start);
      return { textToEdit: { id, kind: tool, color, size: sizes.text, text: '', ...center } };
    }
    case 'stamp': {
      if (!startsOnCanvas) return null;
      const placement = { ...roundPoint(start), angle: isTap ? 0 : getBearing(start, end) };
      return addMark(drawing, {
        id,
        kind: tool,
        color: 'black',
        size: sizes.stamp,
        stamp,
        ...placement,
      });
    }
    case 'eraser': {
      const erasedMarks = new Set(listTouchedMarks(marks, canvasSize, points, radius));
      if (erasedMarks.size === 0) return null;
      return { marks: marks.filter((mark) => !erasedMarks.has(mark)) };
    }
    case 'move':
      return null;
  }
}

/** In degrees, clockwise from the top of the canvas. */
function getBearing(start: Point, end: Point): number {
  const degrees = (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
  return Math.round(degrees + 360) % 360;
}

function addMark({ marks, canvasSize }: Drawing, mark: Mark): TraceResult | null {
  const visibleBox = clipBox(getMarkBox(mark, canvasSize), canvasSize);
  return visibleBox.width > 0 && visibleBox.height > 0 ? { marks: [...marks, mark] } : null;
}

function tapMark({ marks }: Drawing, mark: MovableMark, id: string): TraceResult {
  if (mark.kind === 'text') return { textToEdit: mark };
  const angle = (mark.angle + STAMP_ROTATION_STEP) % 360;
  return { marks: replaceMark(marks, mark.id, { ...mark, id, angle }) };
}

function moveMark(
  { marks, canvasSize }: Drawing,
  mark: MovableMark,
  shift: Point,
  id: string,
): TraceResult {
  // A text near an edge is drawn away from its stored centre.
  const drawnCenter = getCenter(getMarkBox(mark, canvasSize));
  const center = roundPoint({
    x: clampNumber(drawnCenter.x + shift.x, 0, canvasSize.width),
    y: clampNumber(drawnCenter.y + shift.y, 0, canvasSize.height),
  });
  return { marks: replaceMark(marks, mark.id, { ...mark, id, ...center }) };
}
