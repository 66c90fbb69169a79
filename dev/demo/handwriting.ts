import type { Point } from '../../src/domain/drawing/geometry';
import type { Random } from './random';

const POINT_COUNT = 150;
// The pad reports a point for each frame, and the touch events behind them are not evenly spaced.
const FRAME_MS = [13, 20] as const;
const TOUCH_NOISE = 0.4;

/** A signature of 150 points in two or three strokes, as a finger writes it on a phone's pad. */
export function generateSignatureStrokes(random: Random): Point[][] {
  const givenNameCount = random.getInteger(20, 65);
  const flourishCount = random.getBoolean(0.4) ? random.getInteger(5, 15) : 0;
  const pointCounts = [givenNameCount, POINT_COUNT - givenNameCount - flourishCount, flourishCount];
  const strokes: Point[][] = [];
  for (const pointCount of pointCounts.filter((count) => count > 0)) {
    const x = (strokes.at(-1)?.at(-1)?.x ?? 10) + random.getDecimal(5, 20);
    strokes.push(generateStroke(random, { x, y: random.getDecimal(190, 210) }, pointCount));
  }
  return strokes;
}

/** Models handwriting as two oscillations on a drift to the right. Each loop has its own shape. */
function generateStroke(random: Random, start: Point, pointCount: number): Point[] {
  const slant = random.getDecimal(-0.1, 0.5);
  const addNoise = (value: number): number => value + random.getDecimal(-TOUCH_NOISE, TOUCH_NOISE);
  const points: Point[] = [];
  let left = start.x;
  let elapsedMs = 0;
  while (points.length < pointCount) {
    const durationMs = random.getInteger(140, 280);
    const height = random.getBoolean(0.3) ? random.getDecimal(45, 90) : random.getDecimal(15, 40);
    const advance = random.getDecimal(10, 32);
    const loopWidth = random.getDecimal(-6, 12);
    for (; elapsedMs < durationMs; elapsedMs += random.getDecimal(...FRAME_MS)) {
      const share = elapsedMs / durationMs;
      const rise = (height * (1 - Math.cos(2 * Math.PI * share))) / 2;
      const x = left + advance * share + loopWidth * Math.sin(2 * Math.PI * share) + slant * rise;
      points.push({ x: addNoise(x), y: addNoise(start.y - rise) });
    }
    elapsedMs -= durationMs;
    left += advance;
  }
  return points.slice(0, pointCount);
}
