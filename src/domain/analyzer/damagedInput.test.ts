import fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';
import { buildTestoJson, SAMPLE_CHANNELS } from '../../../dev/standIns/analyzer/sampleReadings';
import { analyzer } from '../../i18n/en/analyzer';
import { AppError } from '../errors/appError';
import { readHandOffResponse } from './appHandOff';
import { MAX_ANALYZER_DATA_BYTES, readAnalyzerBytes, readAnalyzerText } from './readAnalyzerData';

const PARAMETERS = { seed: 5, numRuns: 200 };
const JSON_BYTES = strToU8(
  buildTestoJson('Abgas', SAMPLE_CHANNELS['Oil boiler, too much CO'], 1.8e12),
);
const GZIP_BYTES = gzipSync(JSON_BYTES, { mtime: 0 });
const GZIP_TRAILER_LENGTH = 8;
const TEXT_BYTES = strToU8('O2=4,0;CO=12;AT=190;VT=20,0;Zug=-8,5 Pa');

/** True for finite values, and for an error that has a text for users. */
function returnsReadingOrUserError(readInput) {
  try {
    return readInput().every(({ values }) => Object.values(values).every(Number.isFinite));
  } catch (error) {
    return error instanceof AppError && error.code in analyzer.errors;
  }
}

test.each([
  ['JSON', JSON_BYTES, JSON_BYTES.length - 1],
  ['gzip', GZIP_BYTES, GZIP_BYTES.length - GZIP_TRAILER_LENGTH - 2],
])('cut-off %s gives a message and no values', (_format, bytes, maxLength) => {
  fc.assert(
    fc.property(fc.nat(maxLength), (length) => {
      expect(() => readAnalyzerBytes(bytes.slice(0, length))).toThrow(AppError);
    }),
    PARAMETERS,
  );
});

test.each([
  ['JSON', JSON_BYTES],
  ['gzip', GZIP_BYTES],
  ['text', TEXT_BYTES],
])('garbled %s never crashes', (_format, bytes) => {
  const changeArbitrary = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 1, maxLength: 4 }), (changes) => {
      const garbled = bytes.slice();
      for (const [index, byte] of changes) garbled[index] = byte;
      return returnsReadingOrUserError(() => readAnalyzerBytes(garbled));
    }),
    PARAMETERS,
  );
});

test('a JSON member of any shape never crashes', () => {
  const keyArbitrary = fc.constantFrom(
    'channels',
    'device',
    'serial',
    'timeStamp',
    'type',
    'name',
    'unit',
    'values',
    'value',
  );
  const object = JSON.parse(Buffer.from(JSON_BYTES).toString());
  fc.assert(
    fc.property(keyArbitrary, fc.json({ maxDepth: 2 }), (replacedKey, json) => {
      const text = JSON.stringify(object, (key, value) => (key === replacedKey ? '@' : value));
      return returnsReadingOrUserError(() => readAnalyzerText(text.replaceAll('"@"', () => json)));
    }),
    PARAMETERS,
  );
});

test('any hand-off payload gives a message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.base64String()), (payload) =>
      returnsReadingOrUserError(() =>
        readHandOffResponse(`testoapp+kehrtag://data?json=${payload}`),
      ),
    ),
    PARAMETERS,
  );
});

test('data above the limit is refused, compressed or not', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3_000_000 }), fc.boolean(), (excess, isCompressed) => {
      const bytes = new Uint8Array(MAX_ANALYZER_DATA_BYTES + excess);
      expect(() => readAnalyzerBytes(isCompressed ? gzipSync(bytes) : bytes)).toThrow(
        expect.objectContaining({ code: 'analyzerDataTooLarge' }),
      );
    }),
    { ...PARAMETERS, numRuns: 8 },
  );
});

test.each([
  ['too many objects', '{}'.repeat(201), 'analyzerDataTooLarge'],
  [
    'deep nesting',
    `{"channels":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    'analyzerDataDamaged',
  ],
])('%s is refused', (_case, text, code) => {
  expect(() => readAnalyzerText(text)).toThrow(expect.objectContaining({ code }));
});
