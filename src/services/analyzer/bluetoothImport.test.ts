import { buildTestoJson } from '../../../dev/standIns/analyzer/sampleReadings';
import {
  createSimulatedRadio,
  SIMULATED_DEVICE,
} from '../../../dev/standIns/analyzer/simulatedRadio';
import { importOverBluetooth, scanForAnalyzers } from './bluetoothImport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const READING_JSON = buildTestoJson('Abgas', [['O₂', '%', 4]]);

function createRadio(fault = 'None', json = READING_JSON) {
  return createSimulatedRadio({ getFault: () => fault, getJson: () => json, latencyMs: 10 });
}

/** Returns the readings or the error after `elapsedMs`, or undefined while the import runs. */
async function runImport(
  radio,
  { device = SIMULATED_DEVICE, elapsedMs = 20_000, signal = new AbortController().signal } = {},
) {
  let outcome;
  const storeOutcome = (value) => (outcome = value);
  importOverBluetooth(radio, device, { signal, onProgress() {} }).then(storeOutcome, storeOutcome);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
}

test('joins more than ten chunks, also where one ends inside a character', async () => {
  const padding = ' '.repeat(5000 - 1 - READING_JSON.indexOf('₂'));
  const readings = await runImport(createRadio('None', padding + READING_JSON));
  expect(readings).toMatchObject([{ values: { o2_pct: 4 } }]);
});

test.each([
  ['Bluetooth off', 'bluetoothOff'],
  ['Permission denied', 'bluetoothDenied'],
  ['Out of reach', 'analyzerUnreachable'],
  ['Link lost', 'analyzerLinkLost'],
  ['No answer', 'analyzerTimeout'],
  ['No measurement', 'analyzerNoReading'],
  ['Damaged data', 'analyzerDataDamaged'],
])('the fault "%s" gives %s', async (fault, code) => {
  expect(await runImport(createRadio(fault))).toMatchObject({ code });
});

test('needs a paired analyzer', async () => {
  expect(await runImport(createRadio(), { device: null })).toMatchObject({
    code: 'analyzerNotPaired',
  });
});

test('refuses more than 25 chunks', async () => {
  const radio = createRadio('None', READING_JSON.padEnd(12_501));
  expect(await runImport(radio)).toMatchObject({ code: 'analyzerDataDamaged' });
});

test('is still waiting just before 20 s', async () => {
  expect(await runImport(createRadio('No answer'), { elapsedMs: 19_999 })).toBeUndefined();
});

test('ends when it is cancelled', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 100);
  const outcome = await runImport(createRadio('No answer'), {
    elapsedMs: 100,
    signal: controller.signal,
  });
  expect(outcome).toMatchObject({ code: 'analyzerImportCancelled' });
});

test.each(['None', 'No answer'])('disconnects afterwards with the fault "%s"', async (fault) => {
  const radio = { ...createRadio(fault), disconnectDevice: jest.fn() };
  await runImport(radio);
  expect(radio.disconnectDevice).toHaveBeenCalledWith(SIMULATED_DEVICE.id);
});

describe('scanning', () => {
  async function runScan() {
    const devices = [];
    scanForAnalyzers(
      createRadio(),
      (device) => devices.push(device),
      new AbortController().signal,
    ).catch(() => {});
    await jest.advanceTimersByTimeAsync(20_000);
    return devices;
  }

  test('reports each analyzer once and no other device', async () => {
    expect(await runScan()).toEqual([SIMULATED_DEVICE]);
  });

  test('stops the radio after the timeout', async () => {
    await runScan();
    expect(jest.getTimerCount()).toBe(0);
  });
});
