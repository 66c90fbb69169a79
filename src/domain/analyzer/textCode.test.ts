import { readTextCode } from './textCode';

const EXPECTED_VALUES = {
  o2_pct: 4.5,
  co_ppm: 12,
  flueTemp_C: 190,
  ambientTemp_C: 20,
  draught_Pa: -8,
};

test.each([
  ['German labels', 'O2=4,5;CO=12;AT=190;VT=20;Zug=-8'],
  ['English labels', 'O2=4.5;CO=12;FT=190;AT=20;Draught=-8'],
  ['field names', 'o2_pct=4.5&co_ppm=12&flueTemp_C=190&ambientTemp_C=20&draught_Pa=-8'],
  ['commas between entries', 'o2=4,5, co=12,at=190,vt=20,zug=-8'],
  [
    'a printout',
    'Abgas\r\n\r\nO₂: 4,5 %\r\nCO: 12 ppm\r\nAT: 190 °C\r\nVT: 68 °F\r\nZug: −0,080 hPa\r\nZeit: 10:42',
  ],
  ['a mean before its momentary value', 'O2Ø=4,5;O2=20,9;CO=12;ATØ=190;VTØ=20;Zug=-8'],
  ['empty and unknown entries', 'O2=4,5;;CO=12;CO2=----;uCO=;qA +=3;AT=190;VT=20;Zug=-8;'],
])('reads %s', (_case, text) => {
  expect(readTextCode(text).values).toEqual(EXPECTED_VALUES);
});

test('CO in mg/kWh is not taken for ppm', () => {
  expect(readTextCode('CO=40 mg/kWh').values).toEqual({ co_mgkWh: 40 });
});

test.each([
  ['O2=4;AT=190', 'analyzerAmbiguousTemperature'],
  ['CO=1.200', 'analyzerAmbiguousNumber'],
  ['CO=1 200', 'analyzerInvalidValue'],
  ['CO=>4000', 'analyzerInvalidValue'],
  ['CO=1e3', 'analyzerInvalidValue'],
  ['CO=0,2 %', 'analyzerInvalidValue'],
  ['CO=1200;CO=12', 'analyzerConflictingValues'],
  ['Wartungsvertrag 2291', 'analyzerUnknownFormat'],
  ['', 'analyzerUnknownFormat'],
])('refuses %j with %s', (text, code) => {
  expect(() => readTextCode(text)).toThrow(expect.objectContaining({ code }));
});
