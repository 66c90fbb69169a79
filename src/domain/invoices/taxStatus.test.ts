import { changeTaxStatus, isSmallBusinessOn } from './taxStatus';

const ALWAYS_LIABLE = { smallBusiness: false, earlierTaxStatuses: [] };
const EXEMPT_SINCE_2026 = changeTaxStatus(ALWAYS_LIABLE, true, '2026-01-01');

test.each([
  ['2025-12-31', false],
  ['2026-01-01', true],
  ['2026-12-31', true],
  ['2027-01-01', false],
])('a firm that was exempt in 2026 is a small business on %s: %s', (date, expected) => {
  const statuses = changeTaxStatus(EXEMPT_SINCE_2026, false, '2027-01-01');
  expect(isSmallBusinessOn(statuses, date)).toBe(expected);
});

test('switching back on the same day leaves no earlier status', () => {
  expect(changeTaxStatus(EXEMPT_SINCE_2026, false, '2026-01-01')).toEqual(ALWAYS_LIABLE);
});

test('a new date for the same status moves its start', () => {
  expect(changeTaxStatus(EXEMPT_SINCE_2026, true, '2026-07-01')).toEqual(
    changeTaxStatus(ALWAYS_LIABLE, true, '2026-07-01'),
  );
});
