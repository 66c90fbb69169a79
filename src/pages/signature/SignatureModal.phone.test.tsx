import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../../../test/support/renderWithUi';
import type { Point } from '../../domain/drawing/geometry';
import { buildSignaturePath } from '../../domain/drawing/signaturePath';
import { SignaturePad } from '../../infrastructure/SignaturePad';
import { SignatureModal } from './SignatureModal';

// The real adapter and library run here, against a WebView that records the injected scripts.
const mockInjectJavaScript = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement: createHostElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return createHostElement('WebView', { ...props, testID: 'webView' });
    },
  };
});

const FIRST_STROKE = [
  { x: 20, y: 40 },
  { x: 120, y: 90 },
];
const SECOND_STROKE = [
  { x: 140, y: 90 },
  { x: 220, y: 30 },
];
const onAccept = jest.fn();

function resizePad(width: number, height: number): void {
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function postMessage(data: string): void {
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data } });
}

function postStrokes(...strokes: Point[][]): void {
  postMessage(JSON.stringify(strokes.map((points) => ({ points }))));
}

async function acceptSignature(): Promise<string> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Accept' })));
  return onAccept.mock.lastCall[0].svgPath;
}

beforeEach(async () => {
  onAccept.mockClear();
  await renderWithUi(
    <SignatureModal
      visible
      subject={['Work order']}
      signerName="Greta Müller"
      onAccept={onAccept}
      onClose={jest.fn()}
    />,
    { platform: { SignaturePad } },
  );
  // iOS presents the modal after a delay.
  await screen.findByLabelText('Signature pad');
  resizePad(336, 400);
});

test('an empty pad cannot be accepted', () => {
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('lifting the finger asks the WebView for its strokes', () => {
  postMessage('END');
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith('getData();true;');
});

test('a stroke whose touch was cancelled does not displace the next one', async () => {
  postStrokes(FIRST_STROKE, SECOND_STROKE);
  expect(await acceptSignature()).toBe(buildSignaturePath([FIRST_STROKE, SECOND_STROKE]));
});

test('strokes survive a reload of the WebView', async () => {
  postStrokes(FIRST_STROKE);
  fireEvent(screen.getByTestId('webView'), 'loadEnd');
  postStrokes(SECOND_STROKE);
  expect(await acceptSignature()).toBe(buildSignaturePath([FIRST_STROKE, SECOND_STROKE]));
});

test('strokes survive turning the device', async () => {
  postStrokes(FIRST_STROKE);
  resizePad(420, 300);
  postStrokes(SECOND_STROKE);
  expect((await acceptSignature()).match(/M/g)).toHaveLength(2);
});

test('cleared strokes are not part of the signature', async () => {
  postStrokes(FIRST_STROKE);
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  resizePad(336, 400);
  postStrokes(SECOND_STROKE);
  expect(await acceptSignature()).toBe(buildSignaturePath([SECOND_STROKE]));
});
