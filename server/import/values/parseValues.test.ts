import { parseGermanPostcode, parseHouseNo } from './parseAddress';
import { classifyAppliance, parseFuel } from './parseChoices';
import { parseCommissioningDate, parseDate } from './parseDate';
import { parseCustomerNo, parseEmail } from './parseIdentifiers';
import { buildName } from './parseName';
import { parseLength, parseOutput, parseSweepInterval } from './parseNumbers';

describe('addresses', () => {
  test.each(['04109', '4109', 'D-04109', '4.109', '4109,0'])('reads the postcode %s', (text) => {
    expect(parseGermanPostcode(text)).toEqual({ value: '04109' });
  });

  test.each(['410', '041099', 'Leipzig'])('rejects the postcode %s', (text) => {
    expect(parseGermanPostcode(text)).toEqual({ remark: 'invalidPostcode' });
  });

  test.each(['7.0', '7,00'])('reads the house number %s', (text) => {
    expect(parseHouseNo(text)).toEqual({ value: { houseNo: '7' } });
  });

  test.each(['05. Jul', '5-Jul', '2026-07-05'])('rejects the house number %s as a date', (text) => {
    expect(parseHouseNo(text)).toEqual({ problem: 'convertedBySpreadsheet' });
  });
});

describe('names', () => {
  test.each([
    ['Krüger, Anna', { name: 'Anna Krüger', givenName: 'Anna', familyName: 'Krüger' }],
    ['Anna Maria Krüger', { givenName: 'Anna Maria', familyName: 'Krüger' }],
    ['Jan von der Heide', { givenName: 'Jan', familyName: 'von der Heide' }],
    ['Frau Dr. Anna Krüger', { name: 'Dr. Anna Krüger', salutation: 'Frau', title: 'Dr.' }],
    ['Krüger, Dr. Anna', { name: 'Dr. Anna Krüger', givenName: 'Anna' }],
    ['Anna und Jan Krüger', { givenName: 'Anna und Jan', familyName: 'Krüger' }],
    ['Anna Krüger und Jan Roth', { name: 'Anna Krüger und Jan Roth', familyName: undefined }],
    ['Roth, Krüger & Co. KG', { organisation: 'Roth, Krüger & Co. KG', familyName: undefined }],
    ['Hausverwaltung Roth', { organisation: 'Hausverwaltung Roth' }],
  ])('splits %s', (name, expected) => {
    expect(buildName({ name })).toMatchObject(expected);
  });

  test('takes a name beside a given name as the family name', () => {
    expect(buildName({ name: 'Le Blanc', givenName: 'Eva' })?.familyName).toBe('Le Blanc');
  });
});

describe('dates', () => {
  const context = { order: undefined, today: '2026-06-01' };

  test.each([
    '23.04.2012',
    '23.4.12',
    '23. 4. 2012',
    '2012-04-23',
    '2012/04/23',
    '20120423',
    '23/04/2012',
    '4/23/2012',
    '23-04-2012',
    '23. April 2012',
    '23-APR-12',
    'April 23rd, 2012',
    'Montag, 23. April 2012',
    '23.04.2012 00:00:00',
    '4/23/2012 12:00 AM',
    '2012-04-23T00:00:00+02:00',
    '2012-04-22T22:00:00Z',
    '41022',
  ])('reads %s', (text) => {
    expect(parseDate(text, context)).toEqual({ value: '2012-04-23' });
  });

  test.each([
    ['1996', '1996-01-01'],
    ['03/1996', '1996-03-01'],
    ['März 1996', '1996-03-01'],
  ])('reads the period %s as its first day', (text, value) => {
    expect(parseDate(text, context)).toEqual({ value });
  });

  test.each([
    ['ca. 1985', '1985-01-01'],
    ['1985?', '1985-01-01'],
    ['1970er Jahre', '1970-01-01'],
    ['1985-1987', '1985-01-01'],
    ['vor 1950', '1949-12-31'],
  ])('takes the estimate %s for the commissioning', (text, value) => {
    expect(parseCommissioningDate(text, context)).toEqual({ value, remark: 'approximateDate' });
  });

  test('places a two-digit year in the past', () => {
    expect(parseDate('01.02.31', context)).toEqual({ value: '1931-02-01' });
  });

  test.each(['31.02.2020', '13/13/2020', 'bald', '12', '01.01.0001'])('rejects %s', (text) => {
    expect(parseDate(text, context)).toEqual({ remark: 'invalidDate' });
  });
});

describe('outputs', () => {
  test.each(['1200,5', '1200.5', '1.200,5', '1,200.5', '1 200,5', '1200,5 kW', '1,2005E+03'])(
    'reads %s',
    (text) => {
      expect(parseOutput(text, undefined)).toEqual({ value: 1200.5 });
    },
  );

  test.each(['-3', '8/24', '999999', 'groß'])('rejects %s', (text) => {
    expect(parseOutput(text, undefined)).toEqual({ remark: 'invalidOutput' });
  });
});

describe('numbers', () => {
  test.each(['3,5-19,5', '3.5 – 19.5 kW', '3 kW bis 19,5 kW', 'ca. 19,5'])(
    'takes the nominal output of %s',
    (text) => {
      expect(parseOutput(text, undefined)).toEqual({ value: 19.5, remark: 'approximateValue' });
    },
  );

  test.each(['9,5', '9.5 m', '9,500'])('reads the length %s', (text) => {
    expect(parseLength(text)).toEqual({ value: 9.5 });
  });

  test.each(['2', '2x', '2 x jährlich', '2-mal im Jahr', 'halbjährlich'])(
    'reads %s as a sweep every six months',
    (text) => {
      expect(parseSweepInterval(text)).toEqual({ value: 6 });
    },
  );

  test('reads 0 sweeps as an empty cell', () => {
    expect(parseSweepInterval('0')).toEqual({});
  });
});

describe('appliances', () => {
  test('reads low-sulphur oil', () => {
    expect(parseFuel('Heizöl EL (schwefelarm)')).toEqual({
      value: { fuel: 'oil', lowSulphurOil: true },
    });
  });

  test('takes the first of several solid fuels', () => {
    expect(parseFuel('Kohle u. Holz')).toEqual({ value: { fuel: 'coal' }, remark: 'severalFuels' });
  });

  test('takes neither of oil and gas', () => {
    expect(parseFuel('Öl/Gas')).toEqual({ remark: 'unknownFuel' });
  });

  test.each([
    ['ERDGAS', 'naturalGas'],
    ['Natural gas', 'naturalGas'],
    ['Heizoel EL', 'oil'],
    ['flüssiggas', 'lpg'],
    ['Holz-Pellets', 'pellets'],
    ['Wood chips', 'woodChips'],
  ])('reads the fuel %s', (text, value) => {
    expect(parseFuel(text)).toEqual({ value: { fuel: value } });
  });

  test.each([
    ['Gas-Brennwerttherme', { applianceType: 'boiler', condensing: true }],
    ['non-condensing boiler', { applianceType: 'boiler' }],
    ['Badeofen', { applianceType: 'waterHeater' }],
    ['Kaminofen', { applianceType: 'singleRoom' }],
    ['Gas-Brennwert', { applianceType: 'boiler', condensing: true }],
    ['Mini-BHKW', { applianceType: 'chp' }],
    ['Kachelofeneinsatz', { applianceType: 'insert' }],
    ['Küchenherd', { applianceType: 'cooker' }],
    ['Luftwärmepumpe', {}],
  ])('classifies %s and keeps it as a note', (description, expected) => {
    expect(classifyAppliance(description)).toEqual({ ...expected, notes: description });
  });
});

describe('identifiers', () => {
  test.each(['31.204', '31 204', '31204,00', '3.1204E+04'])('reads customer number %s', (text) => {
    expect(parseCustomerNo(text)).toEqual({ value: '31204' });
  });

  test('rejects a number whose digits a spreadsheet rounded away', () => {
    expect(parseCustomerNo('3,12E+11')).toEqual({ problem: 'convertedBySpreadsheet' });
  });

  test.each([
    ['Anna <Anna@Example.com>', 'anna@example.com'],
    ['Info@Krüger.example', 'info@krüger.example'],
  ])('reads the e-mail address %s', (text, value) => {
    expect(parseEmail(text)).toEqual({ value });
  });
});
