import { estimateLastSending, splitAtLimits } from './mailLimits';

const toDate = (time: string) => new Date(`2027-03-10T${time}:00Z`);

test.each([
  [0, '09:40', 200, null],
  [0, '09:40', 201, '11:00'],
  [0, '09:40', 401, '12:00'],
  [150, '09:40', 50, null],
  [150, '09:40', 51, '10:40'],
  [200, '09:40', 250, '11:40'],
  [200, '08:40', 200, null],
])(
  'at 10:00, after %i e-mails at %s, the last of %i more waits until %s',
  (sentCount, sentTime, queuedCount, time) => {
    const sentTimes = Array(sentCount).fill(toDate(sentTime).toISOString());
    expect(estimateLastSending(sentTimes, queuedCount, toDate('10:00'))).toEqual(
      time && toDate(time),
    );
  },
);

test.each([
  ['the item count', [1, 1, 1, 1], [3, 1]],
  ['the byte count', [4, 6, 1], [2, 1]],
  ['an oversized item', [1, 11, 1], [1, 1, 1]],
])('splits at %s', (_limit, byteCounts, partLengths) => {
  const parts = splitAtLimits(
    byteCounts.map((byteCount) => ({ byteCount })),
    { itemCount: 3, byteCount: 10 },
  );
  expect(parts.map(({ length }) => length)).toEqual(partLengths);
});
