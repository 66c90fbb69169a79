import { splitFullAddress } from './parseAddress';
import { splitHouseNo, splitStreetLine } from './parseStreetLine';

test.each([
  ['Gartenweg 3', 'Gartenweg', '3'],
  ['Bahnhofstr.7a', 'Bahnhofstr.', '7a'],
  ['Bahnhofstraße7', 'Bahnhofstraße', '7'],
  ['Ring 14 c', 'Ring', '14 c'],
  ['Markt 5-7', 'Markt', '5-7'],
  ['Markt 5a/b', 'Markt', '5a/b'],
  ['Kirchgasse 7 1/2', 'Kirchgasse', '7 1/2'],
  ['Dorfstraße, Nr. 9', 'Dorfstraße', '9'],
  ['Platz des 18. März 2', 'Platz des 18. März', '2'],
  ['An der B 96 11', 'An der B 96', '11'],
  ['Q7 24', 'Q7', '24'],
  ['Torweg 4 Hinterhaus', 'Torweg', '4 Hinterhaus'],
  ['221b Baker Street', 'Baker Street', '221b'],
  ['Platz des 18. März', 'Platz des 18. März', undefined],
  ['Uferweg 6 Haus 3', 'Uferweg', '6 Haus 3'],
  ['Uferweg 6, Aufgang B', 'Uferweg', '6, Aufgang B'],
  ['Uferweg 2½', 'Uferweg', '2½'],
  ['Uferweg 31.', 'Uferweg', '31'],
  ['Uferweg 31 b.', 'Uferweg', '31 b'],
  ['Uferweg 2 u. 4', 'Uferweg', '2 u. 4'],
  ['Uferweg 2 und 4', 'Uferweg', '2 und 4'],
  ['Uferweg 2 bis 8', 'Uferweg', '2 bis 8'],
  ['Uferweg 2, 4, 6a', 'Uferweg', '2, 4, 6a'],
  ['Uferweg 2 a–c', 'Uferweg', '2 a-c'],
  ['Oberdorf Haus-Nr. 17', 'Oberdorf', '17'],
  ['Uferweg Nr.17', 'Uferweg', '17'],
  ['Q 7, 24', 'Q 7', '24'],
  ['Straße 52 Nr. 4', 'Straße 52', '4'],
  ['3. Querstraße 8', '3. Querstraße', '8'],
  ['Am Alten Haus 2', 'Am Alten Haus', '2'],
  ['Im Parterre 2', 'Im Parterre', '2'],
  ['Grüner Weg 2', 'Grüner Weg', '2'],
  ['Postfach 10 12 34', 'Postfach 10 12 34', undefined],
])('splits %s', (line, street, houseNo) => {
  expect(splitStreetLine(line)).toEqual({ street, houseNo });
});

test.each([
  ['Uferweg 6 Whg. 14', 'Whg. 14'],
  ['Uferweg 6, Wohnung Nr. 2', 'Wohnung Nr. 2'],
  ['Uferweg 6 // WE 4', 'WE 4'],
  ['Uferweg 6, 2. OG links', '2. OG links'],
  ['Uferweg 6/3. Etage', '3. Etage'],
  ['Uferweg 6 (EG)', 'EG'],
  ['Uferweg 6 OG', 'OG'],
  ['Uferweg 6, 2 OG', '2 OG'],
  ['Uferweg 6 Etage 3', 'Etage 3'],
  ['App. 12, Uferweg 6', 'App. 12'],
])('finds the flat in %s', (line, unit) => {
  expect(splitStreetLine(line)).toEqual({ street: 'Uferweg', houseNo: '6', unit });
});

test.each([
  'Uferweg 6 (Backstube)',
  'Uferweg 6 c/o Roth',
  'Uferweg 6 Maier',
  'Uferweg 6 b. Roth',
  'Uferweg 6 Ecke Markt 2',
  'Uferweg 6 / Markt 2',
  'c/o Roth, Uferweg 6',
])('reports the text that it leaves out of %s', (line) => {
  expect(splitStreetLine(line)).toEqual({ street: 'Uferweg', houseNo: '6', isUnclear: true });
});

test('reports two numbers in a row', () => {
  expect(splitStreetLine('Bundesstraße 5 12')).toEqual({
    street: 'Bundesstraße 5',
    houseNo: '12',
    isUnclear: true,
  });
});

test('reports a number that it takes as the end of the name', () => {
  expect(splitStreetLine('An der B 96')).toEqual({ street: 'An der B 96', isUnclear: true });
});

test('finds the flat in a column of house numbers', () => {
  expect(splitHouseNo('6a Whg. 2')).toEqual({ houseNo: '6a', unit: 'Whg. 2' });
});

test.each([
  'Uferweg 6, 06108 Halle',
  'Uferweg 6 06108 Halle',
  'Uferweg 6 · 06108 Halle',
  'Uferweg 6 - 06108 Halle',
  'Uferweg 6, 06108 Halle, Deutschland',
  '06108 Halle, Uferweg 6',
])('finds the city in %s', (address) => {
  expect(splitFullAddress(address)).toEqual({ streetLine: 'Uferweg 6', cityLine: '06108 Halle' });
});
