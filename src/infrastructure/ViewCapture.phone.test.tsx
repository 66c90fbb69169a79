import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { ViewCapture } from './ViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/9j/') }));
jest.useFakeTimers();

const PIXEL_SIZE = { width: 2048, height: 1537 };

async function renderCapture(imageEvent?: 'load' | 'error') {
  const props = { onCapture: jest.fn(), onError: jest.fn() };
  jest.mocked(captureRef).mockClear();
  render(
    <ViewCapture {...props} pixelSize={PIXEL_SIZE} format="jpg" backgroundUri="file:///a.jpg">
      {null}
    </ViewCapture>,
  );
  const capturedView = screen.root.find(
    (node) => node.type === 'View' && node.props.collapsable === false,
  );
  act(() => capturedView.props.onLayout());
  if (imageEvent) fireEvent(screen.UNSAFE_getByType(Image), imageEvent);
  await act(() => jest.runAllTimersAsync());
  return { ...props, capturedView };
}

test('nothing is captured before the image has loaded', async () => {
  await renderCapture();
  expect(captureRef).not.toHaveBeenCalled();
});

test("the file's bytes are reported", async () => {
  const { onCapture } = await renderCapture('load');
  expect([...onCapture.mock.lastCall[0]]).toEqual([0xff, 0xd8, 0xff]);
});

test('an image that fails to load is an error', async () => {
  expect((await renderCapture('error')).onError).toHaveBeenCalled();
});

describe.each([1, 2, 2.625, 3])('at a pixel ratio of %d', (pixelRatio) => {
  const pointSize = { width: 2048 / pixelRatio, height: 1537 / pixelRatio };
  beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio));

  test('the view has one screen pixel for each pixel of the result', async () => {
    expect((await renderCapture()).capturedView).toHaveStyle(pointSize);
  });

  test('the size is requested in points on iOS and in pixels on Android', async () => {
    await renderCapture('load');
    const expectedSize = Platform.select({ ios: pointSize, android: PIXEL_SIZE });
    expect(jest.mocked(captureRef).mock.lastCall![1]).toMatchObject(expectedSize!);
  });
});
