import type { Point } from './geometry';
import { roundCoordinate } from './strokePath';

/** The length of a canvas's long side in canvas units, the unit of all coordinates and sizes. */
export const CANVAS_LONG_SIDE = 1000;
export const MAX_MARK_COUNT = 10_000;
export const MAX_TEXT_LENGTH = 120;

export const INK_COLORS = ['black', 'white', 'red', 'yellow', 'blue', 'green'] as const;
export type InkColor = (typeof INK_COLORS)[number];

export const STROKE_KINDS = ['pen', 'line', 'arrow'] as const;
export type StrokeKind = (typeof STROKE_KINDS)[number];

export const STAMPS = ['chimney', 'roofWindow', 'hatch', 'northArrow'] as const;
export type Stamp = (typeof STAMPS)[number];

/** A changed mark gets a new id, so that merging by id never has to choose between versions. */
interface BaseMark {
  id: string;
  /** The id that a changed mark was first drawn with. */
  originId?: string;
  color: InkColor;
  /** A stroke's width, a text's font size or a stamp's side. */
  size: number;
}

export interface StrokeMark extends BaseMark {
  kind: StrokeKind;
  /** `[x0, y0, x1, y1, …]`, which takes half the JSON of a list of points. */
  coordinates: number[];
}

/** `x` and `y` are its centre. */
export interface TextMark extends BaseMark, Point {
  kind: 'text';
  text: string;
}

/** `x` and `y` are its centre. */
export interface StampMark extends BaseMark, Point {
  kind: 'stamp';
  stamp: Stamp;
  /** Clockwise, in degrees. */
  angle: number;
}

export type MovableMark = TextMark | StampMark;
export type Mark = StrokeMark | MovableMark;

export function getOriginId({ id, originId }: Mark): string {
  return originId ?? id;
}

export function isMovable(mark: Mark): mark is MovableMark {
  return mark.kind === 'text' || mark.kind === 'stamp';
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function toCoordinates(points: readonly Point[]): number[] {
  return points.flatMap(({ x, y }) => [roundCoordinate(x), roundCoordinate(y)]);
}

export function toPoints(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index] ?? 0,
    y: coordinates[2 * index + 1] ?? 0,
  }));
}

/** Moves each point of `mark`. A text or a stamp moves without turning. */
export function transformMark(mark: Mark, transformPoint: (point: Point) => Point): Mark {
  return isMovable(mark)
    ? { ...mark, ...roundPoint(transformPoint(mark)) }
    : { ...mark, coordinates: toCoordinates(toPoints(mark.coordinates).map(transformPoint)) };
}
