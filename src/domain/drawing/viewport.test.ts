import { getFittedViewport, panViewport, toCanvasPoint, zoomViewport } from './viewport';

const LAYOUT = {
  surfaceSize: { width: 500, height: 700 },
  canvasSize: { width: 1000, height: 1000 },
};
const FITTED = getFittedViewport(LAYOUT);
const FOCUS = { x: 100, y: 400 };

test('the fitted canvas is centred', () => {
  expect(FITTED).toEqual({ scale: 0.5, x: 0, y: 100 });
});

test('zooming keeps the point between the fingers in place', () => {
  const zoomed = zoomViewport(FITTED, FOCUS, 4, LAYOUT);
  expect(toCanvasPoint(zoomed, FOCUS)).toEqual(toCanvasPoint(FITTED, FOCUS));
});

test('zooming out stops at the whole canvas', () => {
  const zoomed = zoomViewport(FITTED, FOCUS, 4, LAYOUT);
  expect(zoomViewport(zoomed, FOCUS, 0.01, LAYOUT)).toEqual(FITTED);
});

test('panning stops at the edges of the canvas', () => {
  const zoomed = zoomViewport(FITTED, FOCUS, 4, LAYOUT);
  expect(panViewport(zoomed, { x: 9000, y: -9000 }, LAYOUT)).toEqual({ scale: 2, x: 0, y: -1300 });
});
