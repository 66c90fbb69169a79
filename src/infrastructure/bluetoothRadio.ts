import { toUint8Array } from 'js-base64';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothAccess, BluetoothRadio } from '../ports/analyzer';

const ANDROID_12_API_LEVEL = 31;

// `Unknown` and `Resetting` are transient: iOS reports `Unknown` while it asks for permission.
const ACCESS_BY_STATE: Partial<Record<State, BluetoothAccess>> = {
  [State.PoweredOn]: 'granted',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export function createBluetoothRadio(): BluetoothRadio {
  // Creating the manager shows the permission prompt on iOS, so it waits for the first use.
  let manager: BleManager | undefined;
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    async requestAccess() {
      return (await requestAndroidPermissions()) ? waitForSettledState(getManager()) : 'denied';
    },
    scanDevices(onDevice, onError) {
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) onError();
          else if (device && name) onDevice({ id: device.id, name });
        })
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(ignoreError);
    },
    async connectDevice(deviceId, mtu) {
      // iOS ignores `requestMTU` and negotiates the largest MTU by itself.
      await getManager().connectToDevice(deviceId, { requestMTU: mtu });
      await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    },
    async readCharacteristic(deviceId, serviceUuid, uuid) {
      const { value } = await getManager().readCharacteristicForDevice(deviceId, serviceUuid, uuid);
      return toUint8Array(value ?? '');
    },
    async disconnectDevice(deviceId) {
      await getManager().cancelDeviceConnection(deviceId).catch(ignoreError);
    },
  };
}

/** Ending a scan or a connection rejects if it has already ended. */
function ignoreError(): void {}

async function requestAndroidPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

function waitForSettledState(manager: BleManager): Promise<BluetoothAccess> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}
