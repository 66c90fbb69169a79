import {
  containsPoint,
  expandBox,
  getBoundingBox,
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  type Box,
  type Point,
  type Size,
} from './geometry';
import { isMovable, toPoints, type Mark } from './marks';
import { layOutText } from './textLayout';

export function getMarkBox(mark: Mark, canvasSize: Size): Box {
  if (mark.kind === 'text') return layOutText(mark, canvasSize).box;
  const points = mark.kind === 'stamp' ? [mark] : toPoints(mark.coordinates);
  return expandBox(getBoundingBox(points), mark.size / 2);
}

/** Fills the gaps that a fast swipe leaves between two touch events. */
function resamplePoints(points: readonly Point[], maxGap: number): Point[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const count = Math.max(1, Math.ceil(getDistance(point, next) / maxGap));
    return Array.from({ length: count }, (_, step) => interpolatePoint(point, next, step / count));
  });
}

function isNearPolyline(point: Point, vertices: readonly Point[], maxDistance: number): boolean {
  return vertices.some(
    (vertex, index) =>
      getDistanceToSegment(point, vertex, vertices[index + 1] ?? vertex) <= maxDistance,
  );
}

/** The marks within `radius` of the polyline through `points`. */
export function listTouchedMarks(
  marks: readonly Mark[],
  canvasSize: Size,
  points: readonly Point[],
  radius: number,
): Mark[] {
  const samples = resamplePoints(points, radius);
  return marks.filter((mark) => {
    const box = expandBox(getMarkBox(mark, canvasSize), radius);
    const samplesInBox = samples.filter((sample) => containsPoint(box, sample));
    if (samplesInBox.length === 0) return false;
    if (isMovable(mark)) return true;
    const vertices = toPoints(mark.coordinates);
    return samplesInBox.some((sample) => isNearPolyline(sample, vertices, radius + mark.size / 2));
  });
}
