import { SIGNATURE_VIEW_BOX } from '../entities/signature';
import { getBoundingBox, type Point, type Size } from './geometry';
import { buildStrokePath } from './strokePath';

const MARGIN = 8;
const MAX_SCALE = 3;
const MIN_DIAGONAL = 24;

/** False for an empty pad and for an accidental touch. */
export function isSignature(strokes: readonly Point[][]): boolean {
  if (strokes.length === 0) return false;
  const { width, height } = getBoundingBox(strokes.flat());
  return Math.hypot(width, height) >= MIN_DIAGONAL;
}

/** Centres `strokes` in `size` and scales them to fit, by at most `maxScale`. */
export function fitStrokes(strokes: readonly Point[][], size: Size, maxScale: number): Point[][] {
  const box = getBoundingBox(strokes.flat());
  const scale = Math.min(
    maxScale,
    (size.width - 2 * MARGIN) / box.width,
    (size.height - 2 * MARGIN) / box.height,
  );
  return strokes.map((points) =>
    points.map(({ x, y }) => ({
      x: size.width / 2 + (x - box.x - box.width / 2) * scale,
      y: size.height / 2 + (y - box.y - box.height / 2) * scale,
    })),
  );
}

/** `strokes` are in the pad's own coordinates, which are upright however the pad is turned. */
export function buildSignaturePath(strokes: readonly Point[][]): string {
  return fitStrokes(strokes, SIGNATURE_VIEW_BOX, MAX_SCALE)
    .map((points) => buildStrokePath(points.map(roundPoint)))
    .join('');
}

/** A unit is a quarter of the printed line's width, and whole units pack to half the size. */
function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}
