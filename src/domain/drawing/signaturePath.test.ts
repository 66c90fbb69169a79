import { fitStrokes, isSignature } from './signaturePath';

it('does not take an accidental touch for a signature', () => {
  expect(
    isSignature([
      [
        { x: 50, y: 50 },
        { x: 53, y: 52 },
      ],
    ]),
  ).toBe(false);
});

it('centres a horizontal line and scales it to the width inside the margins', () => {
  const line = [
    { x: 100, y: 900 },
    { x: 1100, y: 900 },
  ];

  expect(fitStrokes([line], { width: 516, height: 200 }, 3)).toEqual([
    [
      { x: 8, y: 100 },
      { x: 508, y: 100 },
    ],
  ]);
});
