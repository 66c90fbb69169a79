import { TEST_ANALYZER } from '../../../test/support/testRecords';
import { getPrintedAnalyzerId, isCheckExpired } from './analyzerRegister';

const OWN = { ...TEST_ANALYZER, id: 'own', kind: 'flueGas', userId: 'U1' };
const OTHER = { ...OWN, id: 'other', serialNo: '3600000107', userId: 'U2' };
const MOISTURE_METER = { ...OWN, id: 'meter', kind: 'moisture', makerCode: 'wö', serialNo: '550' };
const OWN_NUMBER = 'TT 3661004711 SN1 2026-11';
const OTHER_NUMBER = 'TT 3600000107 SN1 2026-11';

function printId({ reportedId = null, analyzerChoices = {}, ...facts } = {}) {
  const entry = { reading: { analyzerId: reportedId }, analyzerChoices };
  return getPrintedAnalyzerId([OWN, OTHER, MOISTURE_METER], {
    entry,
    values: { o2_pct: 4 },
    userId: 'U1',
    ...facts,
  });
}

test('typed readings get the number of the analyzer that the user carries', () => {
  expect(printId()).toBe(OWN_NUMBER);
});

test('typed readings get no number if several analyzers are possible', () => {
  expect(printId({ userId: 'U3' })).toBeNull();
});

test('a chosen analyzer takes precedence', () => {
  expect(printId({ analyzerChoices: { flueGas: 'other' } })).toBe(OTHER_NUMBER);
});

test.each([
  ['TT3600000107NEU5535', OTHER_NUMBER],
  ['testo 300 61004711', OWN_NUMBER],
  ['t330-2 3027010', 't330-2 3027010'],
])('an import from %s gets the number %s', (reportedId, expectedNumber) => {
  expect(printId({ reportedId })).toBe(expectedNumber);
});

test('a moisture reading adds the number of the moisture meter', () => {
  expect(printId({ values: { o2_pct: 8, fuelMoisture_pct: 17 } })).toBe(
    `${OWN_NUMBER}, WÖ 550 SN1 2026-11`,
  );
});

test.each(['TT 3661004711 SN1 2026-05', null])(
  'a correction keeps the stored id %s',
  (analyzerId) => {
    expect(printId({ reportedId: analyzerId, original: { analyzerId } })).toBe(analyzerId);
  },
);

test.each([
  ['2027-05-16', false],
  ['2027-05-17', true],
])('a check of 16 November has expired on %s: %s', (date, expected) => {
  expect(isCheckExpired(OWN, date)).toBe(expected);
});
