import { clampNumber } from '../numbers/clampNumber';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function getBoundingBox(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function expandBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The part of `box` that lies on a canvas of `size`. It is empty if there is none. */
export function clipBox(box: Box, size: Size): Box {
  const x = clampNumber(box.x, 0, size.width);
  const y = clampNumber(box.y, 0, size.height);
  return {
    x,
    y,
    width: clampNumber(box.x + box.width, 0, size.width) - x,
    height: clampNumber(box.y + box.height, 0, size.height) - y,
  };
}

/** Whole numbers with the aspect ratio of `size`. */
export function scaleToLongSide({ width, height }: Size, longSide: number): Size {
  const scale = longSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const squaredLength = getDistance(start, end) ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clampNumber(dotProduct / squaredLength, 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}
