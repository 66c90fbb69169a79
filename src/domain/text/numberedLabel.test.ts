import { buildLabelSeries } from './numberedLabel';

test.each([
  ['Whg. 1 (2. OG)', 'Whg. 2 (2. OG)'],
  ['2. OG (Whg. 1)', '2. OG (Whg. 2)'],
  ['Whg. 1/2. OG', 'Whg. 2/2. OG'],
  ['Wohnung Nr. 09, Haus 3', 'Wohnung Nr. 10, Haus 3'],
  ['WE 2.01', 'WE 2.02'],
  ['Flat 1, 2nd floor', 'Flat 2, 2nd floor'],
  ['Laden 1 (65 m²)', 'Laden 2 (65 m²)'],
  ['1. OG links', '2. OG links'],
])('%j is followed by %j', (firstLabel, nextLabel) => {
  expect(buildLabelSeries(firstLabel, 2)).toEqual([firstLabel, nextLabel]);
});
