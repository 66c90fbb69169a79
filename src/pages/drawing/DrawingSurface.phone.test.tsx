import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithUi } from '../../../test/support/renderWithUi';
import type { Mark } from '../../domain/drawing/marks';
import { SKETCH_SIZE } from '../../domain/drawing/sketch';
import { buildShapePath } from '../../domain/drawing/strokePath';
import { DrawingSurface } from './DrawingSurface';

async function renderSurface(strokeCount = 0) {
  const marks = Array.from({ length: strokeCount }, (_, index): Mark => ({
    id: String(index),
    kind: 'pen',
    color: 'black',
    size: 3,
    coordinates: [index, 0, index, 900],
  }));
  const [onTrace, onRender] = [jest.fn(), jest.fn()];
  await renderWithUi(
    <Profiler id="surface" onRender={onRender}>
      <DrawingSurface
        label="Surface"
        background={null}
        marks={marks}
        canvasSize={SKETCH_SIZE}
        settings={{ tool: 'pen', color: 'black', weight: 'thin', stamp: 'hatch' }}
        onTrace={onTrace}
      />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('measuredArea'), 'layout', {
    nativeEvent: { layout: { width: 500, height: 500 } },
  });
  return { onTrace, onRender };
}

function sendPanEvent(name: string, x: number, y: number, numberOfPointers = 1): Promise<void> {
  const event = { x, y, numberOfPointers, changeX: 0, changeY: 0 };
  return act(async () => getByGestureTestId('drawingPan').handlers[name](event));
}

async function startStroke(x: number, y: number): Promise<void> {
  await sendPanEvent('onBegin', x, y);
  await sendPanEvent('onStart', x + 3, y);
}

/** The functions that `worklet` would call on the UI thread although they are no worklets. */
function listNonWorklets(name: string, worklet): string[] {
  if (worklet?.__workletHash === undefined) return [name];
  return Object.entries(worklet.__closure)
    .filter(([, value]) => value === undefined || typeof value === 'function')
    .filter(
      ([key]) =>
        key !== 'scheduleOnRN' && !worklet.__initData.code.includes(`scheduleOnRN(${key},`),
    )
    .flatMap(([key, value]) => listNonWorklets(key, value));
}

test('a stroke is reported in canvas units, from where the finger came down', async () => {
  const { onTrace } = await renderSurface();
  await startStroke(100, 50);
  await sendPanEvent('onChange', 150, 75);
  await sendPanEvent('onEnd', 150, 75);
  expect(onTrace.mock.lastCall[0].points).toEqual([
    { x: 200, y: 100 },
    { x: 300, y: 150 },
  ]);
});

test('a second finger discards the stroke', async () => {
  const { onTrace } = await renderSurface();
  await startStroke(100, 50);
  await sendPanEvent('onChange', 150, 75, 2);
  await sendPanEvent('onChange', 180, 90);
  await sendPanEvent('onEnd', 180, 90);
  expect(onTrace).not.toHaveBeenCalled();
});

test('a finger that moves over 500 strokes renders nothing in React', async () => {
  const { onRender } = await renderSurface(500);
  await startStroke(0, 0);
  onRender.mockClear();
  for (let x = 10; x < 300; x += 10) await sendPanEvent('onChange', x, x);
  expect(onRender).not.toHaveBeenCalled();
});

// The browser has one thread, so only a phone would crash on a plain function.
test.each(['drawingPan', 'drawingTap', 'drawingPinch'])(
  '%s calls only worklets',
  async (testId) => {
    await renderSurface();
    const callbacks = Object.entries(getByGestureTestId(testId).handlers).filter(([name]) =>
      name.startsWith('on'),
    );
    expect(callbacks).not.toHaveLength(0);
    expect(callbacks.flatMap(([name, callback]) => listNonWorklets(name, callback))).toEqual([]);
  },
);

test('the live stroke is built by worklets', () => {
  expect(listNonWorklets('buildShapePath', buildShapePath)).toEqual([]);
});
