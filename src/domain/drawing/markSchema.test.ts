import { validateFields } from '../entities/validation';

const PEN = { id: 'a', kind: 'pen', color: 'red', size: 7, coordinates: [1, 2, 3.5, 4] };
const TEXT = { id: 'b', kind: 'text', color: 'red', size: 40, x: 1, y: 2, text: '<Riss>' };
const STAMP = {
  id: 'c',
  kind: 'stamp',
  color: 'black',
  size: 90,
  x: 1,
  y: 2,
  stamp: 'hatch',
  angle: 0,
};
const TOMBSTONE = { id: 'd', deleted: true };

test('a sketch takes each kind of mark and tombstones', () => {
  const paths = [PEN, TEXT, STAMP, TOMBSTONE];
  expect(validateFields('roofSketch', { paths })).toEqual({ paths });
});

test.each([
  ['null', null],
  ['a string', 'M0 0'],
  ['a mark without an id', { ...PEN, id: undefined }],
  ['an unknown colour', { ...PEN, color: 'url(#a)' }],
  ['an odd number of coordinates', { ...PEN, coordinates: [1, 2, 3] }],
  ['a coordinate that is not a number', { ...PEN, coordinates: [1, '2'] }],
  ['an infinite coordinate', { ...PEN, coordinates: [1, Infinity] }],
  ['an empty text', { ...TEXT, text: '' }],
  ['an unknown stamp', { ...STAMP, stamp: 'antenna' }],
  ['a tombstone that is not deleted', { ...TOMBSTONE, deleted: false }],
])('a sketch refuses %s and names its index', (_description, path) => {
  expect(() => validateFields('roofSketch', { paths: [PEN, path] })).toThrow(
    'roofSketch.paths: [1]',
  );
});

test.each([{ quarterTurns: 4 }, { marks: [TOMBSTONE] }])(
  'a photo refuses the edits %j',
  (edits) => {
    expect(() => validateFields('photo', { edits })).toThrow('photo.edits');
  },
);
