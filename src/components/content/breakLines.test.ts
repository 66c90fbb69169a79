import { breakLines } from './breakLines';

const WIDTH = 170;
const FONT_SIZE = 13;

test.each([
  ['keeps a text that fits', 'Voß · Sweep', 'Voß · Sweep'],
  [
    'breaks between parts and drops the separator there',
    'Dr. Claudia Timm · Lindenstraße 2 · 10006',
    'Dr. Claudia Timm\nLindenstraße 2 · 10006',
  ],
  [
    'breaks an address before its postcode',
    'Lindenstraße 1, 22359 Hamburg',
    'Lindenstraße 1,\n22359 Hamburg',
  ],
  [
    'breaks an e-mail address before its @',
    'meyer-luedemann@example.com',
    'meyer-luedemann\n@example.com',
  ],
  [
    'measures each given line separately',
    'Done · Sweep\nKey with the neighbour',
    'Done · Sweep\nKey with the neighbour',
  ],
  [
    'leaves a long sentence to the platform',
    'Ring twice, because the bell in the cellar is hard to hear',
    'Ring twice, because the bell in the cellar is hard to hear',
  ],
])('%s', (_title, text, expected) => {
  expect(breakLines(text, WIDTH, FONT_SIZE)).toBe(expected);
});
