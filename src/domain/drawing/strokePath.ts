import { getDistance, type Point } from './geometry';
import type { StrokeKind } from './marks';

// A worklet is not hoisted, so each function in this file precedes its callers.

const ARROWHEAD_RADIANS = Math.PI / 6;

export function roundCoordinate(coordinate: number): number {
  'worklet';
  return Math.round(coordinate * 10) / 10;
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** A smooth SVG path along `points`. With round caps, a single point shows as a dot. */
export function buildStrokePath(points: readonly Point[]): string {
  'worklet';
  return points
    .map((point, index) => {
      const next = points[index + 1];
      const start = index === 0 ? `M${formatPoint(point)}` : '';
      if (!next) return `${start}L${formatPoint(point)}`;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `${start}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

function getArrowheadLength(strokeWidth: number): number {
  'worklet';
  return 24 + 3 * strokeWidth;
}

function buildArrowheadPath(start: Point, tip: Point, strokeWidth: number): string {
  'worklet';
  const length = Math.min(getArrowheadLength(strokeWidth), getDistance(start, tip));
  const direction = Math.atan2(start.y - tip.y, start.x - tip.x);
  const [left, right] = [direction - ARROWHEAD_RADIANS, direction + ARROWHEAD_RADIANS].map(
    (angle) =>
      formatPoint({ x: tip.x + length * Math.cos(angle), y: tip.y + length * Math.sin(angle) }),
  );
  return `M${left}L${formatPoint(tip)}L${right}`;
}

/** A line or an arrow joins the first and the last of `points`. */
export function buildShapePath(
  kind: StrokeKind,
  points: readonly Point[],
  strokeWidth: number,
): string {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  if (kind === 'pen' || !start || !end) return buildStrokePath(points);
  const line = `M${formatPoint(start)}L${formatPoint(end)}`;
  return kind === 'arrow' ? line + buildArrowheadPath(start, end, strokeWidth) : line;
}
