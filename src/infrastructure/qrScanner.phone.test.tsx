import { act, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { setImmediate } from 'node:timers/promises';
import { createRef } from 'react';
import { renderQrPhoto } from '../../test/support/qrPhoto';
import type { PixelImage } from '../domain/analyzer/qrImage';
import type { QrDecoderHandle } from '../ports/analyzer';
import { QrDecoder } from './QrDecoder';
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

describe('the decoder', () => {
  const SIDE = 200;
  const image = { width: 3000, height: 4001, release() {}, saveAsync: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release() {},
  };
  const blankImage = { width: SIDE, height: SIDE, data: new Uint8Array(SIDE * SIDE * 4) };

  // Under jest, the page runs in place and not in a web view.
  async function findCode(croppedImage: PixelImage) {
    ImageManipulator.manipulate.mockReturnValue(context);
    image.saveAsync.mockResolvedValue({ base64: encode(croppedImage, 90).data.toString('base64') });
    const ref = createRef<QrDecoderHandle>();
    render(<QrDecoder ref={ref} />);
    const result = ref.current!.findCode('file:///still.jpg', { side: SIDE, contrast: 1 });
    await act(() => setImmediate());
    return result;
  }

  test('scales the central square', async () => {
    await findCode(blankImage);
    expect(context.crop).toHaveBeenCalledWith({
      originX: 0,
      originY: 500,
      width: 3000,
      height: 3000,
    });
    expect(context.resize).toHaveBeenCalledWith({ width: SIDE, height: SIDE });
  });

  test('returns the bytes of a binary code', async () => {
    const bytes = Uint8Array.of(0x1f, 0x8b, 0, 0xff);
    expect(await findCode(renderQrPhoto(bytes, { side: SIDE }))).toEqual(bytes);
  });

  test('returns null for a picture without a code', async () => {
    expect(await findCode(blankImage)).toBeNull();
  });
});
