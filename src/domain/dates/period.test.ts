import { getPresetPeriod } from './period';

const TODAY = '2024-03-31';

it.each([
  ['thisMonth', '2024-03-01', TODAY],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['lastQuarter', '2023-10-01', '2023-12-31'],
  ['twelveMonths', '2023-04-01', TODAY],
  ['thisYear', '2024-01-01', TODAY],
  ['lastYear', '2023-01-01', '2023-12-31'],
] as const)('%s runs from %s to %s', (preset, firstDate, lastDate) => {
  expect(getPresetPeriod(preset, TODAY)).toEqual({ firstDate, lastDate });
});
