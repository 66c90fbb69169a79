import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import { cropImage } from './cropImage';
import { QrViewfinder, requestCameraPermission } from './QrViewfinder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function renderViewfinder() {
  const props = { ref: createRef(), onCode: jest.fn(), onError: jest.fn() };
  render(<QrViewfinder {...props} />);
  return { ...props, camera: screen.UNSAFE_getByType(CameraView) };
}

test.each([
  ['iOS', { data: 'O2=4;CO=12' }],
  ['Android', { data: 'O2=4', raw: 'O2=4;CO=12' }],
])("reports a code's whole text from an %s result", (_system, result) => {
  const { camera, onCode } = renderViewfinder();
  camera.props.onBarcodeScanned(result);
  expect(onCode).toHaveBeenCalledWith('O2=4;CO=12');
});

test('a still is returned as its URI', async () => {
  const { camera, ref } = renderViewfinder();
  jest.spyOn(camera.instance, 'takePictureAsync').mockResolvedValue({ uri: 'file:///still.jpg' });
  expect(await ref.current.takeStill()).toBe('file:///still.jpg');
});

test('a refused camera permission is reported', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  expect(await requestCameraPermission()).toBe(false);
});

describe('cropImage', () => {
  const image = {
    width: 3000,
    height: 4001,
    release() {},
    saveAsync: async () => ({ base64: '/9j/' }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release() {},
  };
  beforeEach(() => ImageManipulator.manipulate.mockReturnValue(context));

  test('scales the central square', async () => {
    await cropImage('file:///still.jpg', 560);
    expect(context.crop).toHaveBeenCalledWith({
      originX: 0,
      originY: 500,
      width: 3000,
      height: 3000,
    });
    expect(context.resize).toHaveBeenCalledWith({ width: 560, height: 560 });
  });

  test("returns the JPEG's bytes", async () => {
    expect([...(await cropImage('file:///still.jpg', 560))]).toEqual([0xff, 0xd8, 0xff]);
  });
});
