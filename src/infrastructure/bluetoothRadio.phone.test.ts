import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(async (id) => ({ id })),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id) => ({ id })),
  servicesForDevice: jest.fn(async () => []),
  readCharacteristicForDevice: jest.fn(async () => ({ value: 'H4v/' })),
  cancelDeviceConnection: jest.fn().mockRejectedValue(new Error('{"errorCode":205}')),
};
NativeModules.BlePlx = nativeModule;
const { createBluetoothRadio } = jest.requireActual('./bluetoothRadio');

const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');
const radio = createBluetoothRadio();

beforeEach(() => requestPermissions.mockResolvedValue({}));

test.each([
  ['PoweredOn', 'granted'],
  ['PoweredOff', 'poweredOff'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('the state %s gives the access %s', async (state, expectedAccess) => {
  nativeModule.state.mockResolvedValueOnce(state);
  expect(await radio.requestAccess()).toBe(expectedAccess);
});

test('waits while the state is unknown', async () => {
  nativeModule.state.mockResolvedValueOnce('Unknown');
  setTimeout(() => DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff'));
  expect(await radio.requestAccess()).toBe('poweredOff');
});

test('a scan reports named devices until it is stopped', () => {
  const onDevice = jest.fn();
  const stopScan = radio.scanDevices(onDevice, jest.fn());
  DeviceEventEmitter.emit('ScanEvent', [null, { id: '1', name: null, localName: 'testo 300 7' }]);
  DeviceEventEmitter.emit('ScanEvent', [null, { id: '2', name: null, localName: null }]);
  stopScan();
  DeviceEventEmitter.emit('ScanEvent', [null, { id: '3', name: 'testo 300 8' }]);
  expect(onDevice.mock.calls).toEqual([[{ id: '1', name: 'testo 300 7' }]]);
});

test('connecting requests the MTU and discovers the services', async () => {
  await radio.connectDevice('1', 512);
  expect(nativeModule.connectToDevice).toHaveBeenCalledWith('1', { requestMTU: 512 });
  expect(nativeModule.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalled();
});

test('a characteristic arrives as bytes', async () => {
  expect([...(await radio.readCharacteristic('1', '2000', '3001'))]).toEqual([0x1f, 0x8b, 0xff]);
});

test('disconnecting a lost device does not reject', async () => {
  await expect(radio.disconnectDevice('1')).resolves.toBeUndefined();
});

if (Platform.OS === 'android') {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %s asks for %j', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await radio.requestAccess();
    expect(requestPermissions).toHaveBeenLastCalledWith(expectedPermissions);
  });

  test('a refused permission denies access', async () => {
    requestPermissions.mockResolvedValue({
      'android.permission.BLUETOOTH_SCAN': 'never_ask_again',
    });
    expect(await radio.requestAccess()).toBe('denied');
  });
}
