import { strToU8 } from 'fflate';
import type { BluetoothRadio } from '../../../src/ports/analyzer';
import { SIMULATED_SERIAL_NO } from './sampleReadings';

export const ANALYZER_FAULTS = [
  'None',
  'Bluetooth off',
  'Permission denied',
  'Out of reach',
  'Link lost',
  'No answer',
  'No measurement',
  'Damaged data',
] as const;
export type AnalyzerFault = (typeof ANALYZER_FAULTS)[number];

export const SIMULATED_DEVICE = {
  id: 'C4:64:E3:00:47:11',
  name: `testo 300 ${SIMULATED_SERIAL_NO}`,
};

const CHUNK_BYTES = 500;
const SERVICE_UUID = '00002000-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC_PATTERN = /^000030([01][0-9a-f])-0000-1000-8000-00805f9b34fb$/;

interface Simulation {
  getFault(): AnalyzerFault;
  getJson(): string;
  latencyMs: number;
}

/** A radio with one testo 300 and one unrelated device in range. */
export function createSimulatedRadio({ getFault, getJson, latencyMs }: Simulation): BluetoothRadio {
  let servedBytes: Uint8Array | null = null;
  const waitForLatency = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, latencyMs));

  function getBytesToServe(): Uint8Array {
    const bytes = strToU8(getFault() === 'No measurement' ? '' : getJson());
    return getFault() === 'Damaged data' ? bytes.subarray(0, -40) : bytes;
  }

  return {
    async requestAccess() {
      if (getFault() === 'Bluetooth off') return 'poweredOff';
      return getFault() === 'Permission denied' ? 'denied' : 'granted';
    },
    scanDevices(onDevice) {
      const timer = setInterval(() => {
        onDevice({ id: '5C:F3:70:11:22:33', name: 'Kitchen speaker' });
        if (getFault() !== 'Out of reach') onDevice(SIMULATED_DEVICE);
      }, latencyMs * 3);
      return () => clearInterval(timer);
    },
    async connectDevice(deviceId) {
      await (getFault() === 'No answer' ? new Promise(() => {}) : waitForLatency());
      if (deviceId !== SIMULATED_DEVICE.id || getFault() === 'Out of reach') {
        throw new Error(`Device ${deviceId} connection failed`);
      }
      servedBytes = getBytesToServe();
    },
    async readCharacteristic(deviceId, serviceUuid, uuid) {
      await waitForLatency();
      const [, hexIndex] = CHARACTERISTIC_PATTERN.exec(uuid) ?? [];
      if (serviceUuid !== SERVICE_UUID || !hexIndex)
        throw new Error(`Characteristic ${uuid} not found`);
      const index = Number.parseInt(hexIndex, 16);
      if (index > 0 && getFault() === 'Link lost') servedBytes = null;
      if (!servedBytes) throw new Error(`Device ${deviceId} is not connected`);
      return index === 0
        ? strToU8(String(Math.ceil(servedBytes.length / CHUNK_BYTES)))
        : servedBytes.slice((index - 1) * CHUNK_BYTES, index * CHUNK_BYTES);
    },
    async disconnectDevice() {
      servedBytes = null;
    },
  };
}
