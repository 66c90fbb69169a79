import { Gunzip, strFromU8 } from 'fflate';
import { AppError } from '../errors/appError';
import { isFlueGasReading, SAME_VISIT_MS, type AnalyzerReading } from './analyzerReading';
import { convertAnnulusTest } from './annulusTest';
import { readTestoJson } from './testoJson';
import { readTextCode } from './textCode';

/** Applies to a file, and again to what a compressed code inflates to. */
export const MAX_ANALYZER_DATA_BYTES = 1024 * 1024;

/** Deflate expands at most about 1000-fold, so one step stays near the limit above. */
const INFLATE_STEP_BYTES = 1024;

/** Reads the bytes of a file, a QR code or a Bluetooth transfer. Returns at least one reading. */
export function readAnalyzerBytes(bytes: Uint8Array): AnalyzerReading[] {
  return readAnalyzerText(decodeAnalyzerBytes(bytes));
}

export function readAnalyzerText(input: string): AnalyzerReading[] {
  assertAnalyzerDataSize(input.length);
  // `trim` also removes a byte-order mark.
  const text = input.trim();
  if (!/^(\[\s*)?\{/.test(text)) return [readTextCode(text)];

  const readings = readTestoJson(text)
    .map(convertAnnulusTest)
    .filter(({ values, overrange }) => Object.keys(values).length + overrange.length > 0);
  if (readings.length === 0) {
    throw new AppError('analyzerNoReading', 'JSON holds no channel with a flue-gas value');
  }
  const flueGasReadings = readings.filter(isFlueGasReading);
  const separateTests = readings.filter((reading) => !isFlueGasReading(reading));
  if (flueGasReadings.length === 0) return separateTests;
  return flueGasReadings.map((reading) => addSeparateTests(reading, separateTests));
}

export function decodeAnalyzerBytes(bytes: Uint8Array): string {
  assertAnalyzerDataSize(bytes.length);
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return strFromU8(isGzip ? inflateGzip(bytes) : bytes);
}

export function assertAnalyzerDataSize(byteCount: number): void {
  if (byteCount > MAX_ANALYZER_DATA_BYTES) {
    throw new AppError('analyzerDataTooLarge', `data exceeds ${MAX_ANALYZER_DATA_BYTES} bytes`);
  }
}

function inflateGzip(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(MAX_ANALYZER_DATA_BYTES);
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    assertAnalyzerDataSize(byteCount + chunk.length);
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let start = 0; start < bytes.length; start += INFLATE_STEP_BYTES) {
      const end = start + INFLATE_STEP_BYTES;
      stream.push(bytes.subarray(start, end), end >= bytes.length);
    }
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('analyzerDataDamaged', `invalid gzip data: ${String(error)}`);
  }
  return output.subarray(0, byteCount);
}

/** A test from another visit must not count. */
function addSeparateTests(reading: AnalyzerReading, tests: AnalyzerReading[]): AnalyzerReading {
  const getInterval = ({ measuredAt }: AnalyzerReading): number =>
    Math.abs(Date.parse(measuredAt ?? '') - Date.parse(reading.measuredAt ?? ''));
  const valuesNearestLast = tests
    .filter((test) => getInterval(test) <= SAME_VISIT_MS)
    .sort((first, second) => getInterval(second) - getInterval(first))
    .map(({ values }) => values);
  return { ...reading, values: Object.assign({}, ...valuesNearestLast, reading.values) };
}
