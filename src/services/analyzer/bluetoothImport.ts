import type { AnalyzerReading } from '../../domain/analyzer/analyzerReading';
import {
  DATA_SERVICE_UUID,
  isAnalyzerName,
  readChunks,
  REQUESTED_MTU,
} from '../../domain/analyzer/bluetoothProtocol';
import { readAnalyzerBytes } from '../../domain/analyzer/readAnalyzerData';
import { AppError } from '../../domain/errors/appError';
import type { BluetoothDevice, BluetoothRadio } from '../../ports/analyzer';
import type { Unsubscribe } from '../../ports/subscription';
import type { ImportControl } from './importControl';
import { raceImportTimeout, throwIfCancelled } from './importTimeout';

const ACCESS_ERROR_CODES = {
  poweredOff: 'bluetoothOff',
  denied: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Reports each analyzer in range once. Always ends by rejecting, at the latest on the timeout. */
export async function scanForAnalyzers(
  radio: BluetoothRadio,
  onAnalyzer: (device: BluetoothDevice) => void,
  signal: AbortSignal,
): Promise<never> {
  await requireAccess(radio);
  const seenIds = new Set<string>();
  let stopScan: Unsubscribe | undefined;
  const scanFailure = new Promise<never>((_resolve, reject) => {
    stopScan = radio.scanDevices(
      (device) => {
        if (!isAnalyzerName(device.name) || seenIds.has(device.id)) return;
        seenIds.add(device.id);
        onAnalyzer(device);
      },
      () => reject(new AppError('bluetoothScanFailed', 'the radio ended the scan with an error')),
    );
  });
  try {
    return await raceImportTimeout(scanFailure, signal);
  } finally {
    stopScan?.();
  }
}

export async function importOverBluetooth(
  radio: BluetoothRadio,
  pairedDevice: BluetoothDevice | null,
  control: ImportControl,
): Promise<AnalyzerReading[]> {
  if (!pairedDevice) throw new AppError('analyzerNotPaired', 'pairedDevice is null');
  await requireAccess(radio);
  throwIfCancelled(control.signal);
  try {
    const transfer = transferBytes(radio, pairedDevice.id, control);
    return readAnalyzerBytes(await raceImportTimeout(transfer, control.signal));
  } finally {
    // Not awaited: a radio that hangs must not delay the timeout's message.
    void radio.disconnectDevice(pairedDevice.id);
  }
}

async function transferBytes(
  radio: BluetoothRadio,
  deviceId: string,
  { onProgress }: ImportControl,
): Promise<Uint8Array> {
  await radio.connectDevice(deviceId, REQUESTED_MTU).catch((error: unknown) => {
    throw new AppError('analyzerUnreachable', `cannot connect to ${deviceId}: ${String(error)}`);
  });
  const readCharacteristic = (uuid: string): Promise<Uint8Array> =>
    radio.readCharacteristic(deviceId, DATA_SERVICE_UUID, uuid).catch((error: unknown) => {
      throw new AppError('analyzerLinkLost', `cannot read ${uuid}: ${String(error)}`);
    });
  return readChunks(readCharacteristic, onProgress);
}

async function requireAccess(radio: BluetoothRadio): Promise<void> {
  const access = await radio.requestAccess();
  if (access !== 'granted') {
    throw new AppError(ACCESS_ERROR_CODES[access], `Bluetooth access is ${access}`);
  }
}
