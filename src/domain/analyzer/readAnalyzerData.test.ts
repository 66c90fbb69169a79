import { gzipSync, strToU8 } from 'fflate';
import { buildTestoJson } from '../../../dev/standIns/analyzer/sampleReadings';
import { readAnalyzerBytes, readAnalyzerText } from './readAnalyzerData';

const TIME = Date.parse('2027-01-07T09:30:00Z');
const MINUTE_MS = 60_000;

function createChannel(type, unit, sample) {
  return { type, unit: { name: unit }, values: [sample] };
}

const O2_CHANNEL = createChannel({ name: 'O2' }, '%', { value: 4 });

function readObject(object) {
  return readAnalyzerText(JSON.stringify({ channels: [O2_CHANNEL], ...object }))[0]!;
}

function readValues(channels) {
  return readAnalyzerText(buildTestoJson('Abgas', channels))[0]!.values;
}

describe('channels', () => {
  test.each([
    ['VT', { flueTemp_C: 90, ambientTemp_C: 30 }],
    ['FT', { ambientTemp_C: 90, flueTemp_C: 30 }],
    ['WTT', { boilerTemp_C: 30 }],
  ])('"AT" beside %s gives %o', (neighbour, expectedValues) => {
    expect(
      readValues([
        ['AT', '°C', 90],
        [neighbour, '°C', 30],
      ]),
    ).toEqual(expectedValues);
  });

  test('the xmlid decides before the name', () => {
    const channels = [createChannel({ name: 'AT', xmlid: 'T_Air' }, '°C', { value: 21 })];
    expect(readObject({ channels }).values).toEqual({ ambientTemp_C: 21 });
  });

  test.each([{ value: 4294967295 }, { value: null }, { status: 'invalid', value: 0 }, {}])(
    '%o leaves the value empty',
    (sample) => {
      const channels = [O2_CHANNEL, createChannel({ name: 'CO' }, 'ppm', sample)];
      expect(readObject({ channels }).values).toEqual({ o2_pct: 4 });
    },
  );

  test("a value above the sensor's range is reported", () => {
    const channels = [O2_CHANNEL, createChannel({ name: 'CO' }, 'ppm', { status: 'overrange' })];
    expect(readObject({ channels }).overrange).toEqual(['co_ppm']);
  });

  test('mbar becomes Pa without float noise', () => {
    expect(readValues([['Zug', 'mbar', -0.123]])).toEqual({ draught_Pa: -12.3 });
  });

  test('the unit tells three CO channels apart', () => {
    const values = readValues([
      ['CO', 'ppm', 40],
      ['CO', 'mg/kWh', 55],
      ['CO', 'mg/m³', 50],
    ]);
    expect(values).toEqual({ co_ppm: 40, co_mgkWh: 55 });
  });

  test('a mean counts before the momentary value', () => {
    expect(
      readValues([
        ['O₂Ø', '%', 5.2],
        ['O₂', '%', 20.9],
      ]),
    ).toEqual({ o2_pct: 5.2 });
  });

  test('the gross loss is not the statutory loss', () => {
    expect(
      readValues([
        ['qAØ', '%', 7.4],
        ['qA +', '%', 2],
      ]),
    ).toEqual({ loss_pct: 7.4 });
  });
});

describe('metadata', () => {
  test.each([TIME, TIME / 1000, String(TIME), '2027-01-07T10:30:00'])(
    'reads the time %j',
    (timeStamp) => {
      expect(readObject({ timeStamp }).measuredAt).toBe('2027-01-07T09:30:00.000Z');
    },
  );

  test("the channels' time counts before the export's", () => {
    const channels = [createChannel({ name: 'O2' }, '%', { value: 4, timeStamp: TIME })];
    const { measuredAt } = readObject({ channels, timeStamp: TIME + MINUTE_MS });
    expect(measuredAt).toBe('2027-01-07T09:30:00.000Z');
  });

  test.each([
    [{ deviceIdentifier: 'TT01\u0000', name: 't300', serial: 7 }, 'TT01'],
    [[{ name: 't330', serial: 7 }], 't330 7'],
    [undefined, null],
  ])('the device %j has the id %j', (device, expectedId) => {
    expect(readObject({ device }).analyzerId).toBe(expectedId);
  });

  test.each([
    [1, 'analyzerNotConnected'],
    [2, 'analyzerNoReading'],
    [9, 'analyzerReportedError'],
  ])('error code %s becomes %s', (errorcode, code) => {
    expect(() => readObject({ errors: [{ errorcode }] })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('several objects', () => {
  const objects = [
    buildTestoJson('Yesterday', [['O₂', '%', 6]], TIME - 1440 * MINUTE_MS),
    buildTestoJson('Differenzdruck', [['Δp', 'mbar', 3]], TIME),
    buildTestoJson('Rußzahl', [['Rußzahl 1', '', 2]], TIME - MINUTE_MS),
    buildTestoJson('Today', [['O₂', '%', 4]], TIME),
  ];
  const readings = readAnalyzerBytes(gzipSync(strToU8(objects.join('\n'))));

  test('only flue-gas readings are offered', () => {
    expect(readings.map(({ name }) => name)).toEqual(['Yesterday', 'Today']);
  });

  test('a soot test joins only the readings of its own visit', () => {
    expect(readings.map(({ values }) => values.soot1)).toEqual([undefined, 2]);
  });
});

test('a file may start with a byte-order mark', () => {
  const bytes = strToU8(`\ufeff${JSON.stringify({ channels: [O2_CHANNEL] })}`);
  expect(readAnalyzerBytes(bytes)[0]!.values).toEqual({ o2_pct: 4 });
});
