import type { Point } from './geometry';

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** A smooth SVG path along `points`. With round caps, a single point shows as a dot. */
export function buildStrokePath(points: readonly Point[]): string {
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
