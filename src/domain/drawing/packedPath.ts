// A lossless encoding of the paths that `buildStrokePath` writes. A stroke becomes
// `~<grid step and coordinates>.<midpoints>`, each number as its difference from a prediction.

const STROKE_MARK = '~';
const PART_SEPARATOR = '.';
// A path has one decimal place, so the numbers here are tenths.
const TENTHS_PER_UNIT = 10;
// The variable-length quantities of source maps: five bits a digit, and a continuation bit.
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGIT_BASE = 32;

/** Returns `svgPath` itself unless `unpackPath` restores it character for character. */
export function packPath(svgPath: string): string {
  const packedPath = svgPath.split('M').slice(1).map(packStroke).join('');
  return unpackPath(packedPath) === svgPath ? packedPath : svgPath;
}

/** Returns a `path` that is not packed as it is. */
export function unpackPath(path: string): string {
  if (!path.startsWith(STROKE_MARK)) return path;
  return path.split(STROKE_MARK).slice(1).map(unpackStroke).join('');
}

function packStroke(stroke: string): string {
  // After the start, each point is followed by the midpoint between it and the next.
  const numbers = (stroke.match(/-?\d{1,6}(\.\d)?/g) ?? [])
    .slice(2)
    .map((text) => Math.round(Number(text) * TENTHS_PER_UNIT));
  const coordinates = numbers.filter((_, index) => index % 4 < 2);
  const midpoints = numbers.filter((_, index) => index % 4 >= 2);

  const step = coordinates.every((value) => value % TENTHS_PER_UNIT === 0) ? TENTHS_PER_UNIT : 1;
  const coordinateErrors = coordinates.map(
    (value, index) => (value - predictCoordinate(coordinates, index)) / step,
  );
  const midpointErrors = midpoints.map(
    (value, index) => value - predictMidpoint(coordinates, index),
  );
  const parts = [[step, ...coordinateErrors]];
  if (midpointErrors.some((error) => error !== 0)) parts.push(midpointErrors);
  return STROKE_MARK + parts.map(encodeIntegers).join(PART_SEPARATOR);
}

function unpackStroke(packedStroke: string): string {
  const [firstPart = [], midpointErrors = []] = packedStroke
    .split(PART_SEPARATOR)
    .map(decodeIntegers);
  const [step = 1, ...coordinateErrors] = firstPart;
  const coordinates: number[] = [];
  for (const [index, error] of coordinateErrors.entries()) {
    coordinates.push(predictCoordinate(coordinates, index) + error * step);
  }
  const midpoints = coordinates
    .slice(2)
    .map((_, index) => predictMidpoint(coordinates, index) + (midpointErrors[index] ?? 0));

  let path = `M${formatPoint(coordinates, 0)}`;
  for (let index = 0; index < midpoints.length; index += 2) {
    path += `Q${formatPoint(coordinates, index)} ${formatPoint(midpoints, index)}`;
  }
  return `${path}L${formatPoint(coordinates, midpoints.length)}`;
}

/** Assumes that the pen keeps its velocity. In `coordinates`, x and y alternate. */
function predictCoordinate(coordinates: readonly number[], index: number): number {
  const last = coordinates[index - 2] ?? 0;
  return 2 * last - (coordinates[index - 4] ?? last);
}

function predictMidpoint(coordinates: readonly number[], index: number): number {
  return Math.round(((coordinates[index] ?? 0) + (coordinates[index + 2] ?? 0)) / 2);
}

function formatPoint(coordinates: readonly number[], index: number): string {
  const [x = 0, y = 0] = coordinates.slice(index, index + 2);
  return `${x / TENTHS_PER_UNIT} ${y / TENTHS_PER_UNIT}`;
}

function encodeIntegers(integers: readonly number[]): string {
  let text = '';
  for (const integer of integers) {
    // The lowest bit is the sign.
    let remainder = integer < 0 ? -2 * integer - 1 : 2 * integer;
    while (remainder >= DIGIT_BASE) {
      text += DIGITS[DIGIT_BASE + (remainder % DIGIT_BASE)];
      remainder = Math.floor(remainder / DIGIT_BASE);
    }
    text += DIGITS[remainder];
  }
  return text;
}

function decodeIntegers(text: string): number[] {
  const integers: number[] = [];
  let value = 0;
  let weight = 1;
  for (const character of text) {
    const digit = DIGITS.indexOf(character);
    value += (digit % DIGIT_BASE) * weight;
    weight *= DIGIT_BASE;
    if (digit >= DIGIT_BASE) continue;
    integers.push(value % 2 === 0 ? value / 2 : -(value + 1) / 2);
    value = 0;
    weight = 1;
  }
  return integers;
}
