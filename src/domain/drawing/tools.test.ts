import type { Mark, StampMark, TextMark } from './marks';
import { applyTrace, type Tool } from './tools';

const LINE: Mark = {
  id: 'line',
  kind: 'line',
  color: 'red',
  size: 6,
  coordinates: [0, 500, 1000, 500],
};
const TEXT: TextMark = {
  id: 'text',
  kind: 'text',
  color: 'red',
  size: 40,
  text: 'Riss',
  x: 200,
  y: 200,
};
const STAMP: StampMark = {
  id: 'stamp',
  kind: 'stamp',
  color: 'black',
  size: 100,
  stamp: 'hatch',
  x: 800,
  y: 800,
  angle: 330,
};
const MARKS = [LINE, TEXT, STAMP];

function applyTool(tool: Tool, positions: [number, number][], targetId: string | null = null) {
  return applyTrace(
    { marks: MARKS, canvasSize: { width: 1000, height: 1000 } },
    { tool, color: 'blue', weight: 'thin', stamp: 'chimney' },
    { points: positions.map(([x, y]) => ({ x, y })), radius: 20, targetId },
    'new',
  );
}

test('an arrow keeps only the ends of its trace', () => {
  expect(
    applyTool('arrow', [
      [10.04, 10],
      [50, 300],
      [100, 100],
    ]),
  ).toEqual({
    marks: [
      ...MARKS,
      { id: 'new', kind: 'arrow', color: 'blue', size: 3, coordinates: [10, 10, 100, 100] },
    ],
  });
});

test('a tap draws no line', () => {
  expect(
    applyTool('line', [
      [10, 10],
      [14, 12],
    ]),
  ).toBeNull();
});

test('a stroke beside the canvas is not kept', () => {
  expect(
    applyTool('pen', [
      [10, -50],
      [400, -80],
    ]),
  ).toBeNull();
});

test('the eraser removes a line that it crosses between two touch events', () => {
  expect(
    applyTool('eraser', [
      [500, 100],
      [500, 900],
    ]),
  ).toEqual({ marks: [TEXT, STAMP] });
});

test('an eraser that touches nothing adds no step to undo', () => {
  expect(
    applyTool('eraser', [
      [400, 470],
      [600, 470],
    ]),
  ).toBeNull();
});

test('a dragged text moves and gets a new id', () => {
  expect(
    applyTool(
      'text',
      [
        [210, 205],
        [310, 405],
      ],
      'text',
    ),
  ).toEqual({
    marks: [LINE, STAMP, { ...TEXT, id: 'new', originId: 'text', x: 300, y: 400 }],
  });
});

test('a stamp cannot be dragged off the canvas', () => {
  expect(
    applyTool(
      'move',
      [
        [800, 800],
        [1500, 800],
      ],
      'stamp',
    ),
  ).toMatchObject({
    marks: [LINE, TEXT, { x: 1000, y: 800 }],
  });
});

test('a tap on a text opens it for correction', () => {
  expect(applyTool('text', [[200, 200]], 'text')).toEqual({ textToEdit: TEXT });
});

test('a tap on a stamp turns it', () => {
  expect(applyTool('stamp', [[800, 800]], 'stamp')).toMatchObject({
    marks: [LINE, TEXT, { angle: 15 }],
  });
});
