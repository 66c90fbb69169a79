import { AppError } from '../domain/errors/appError';
import { i18n } from '../i18n/i18n';
import { describeError } from './describeError';

test('notAssigned reads "Not assigned to you"', () => {
  expect(describeError(new AppError('notAssigned', 'property 1'))).toBe('Not assigned to you');
});

test("a code is found in a feature's namespace and filled with its params", () => {
  i18n.addResource('en', 'sync', 'errors.rowsRejected_other', '{{count}} rows of {{lng}}');
  const error = new AppError('rowsRejected', 'rejected', { count: 2, lng: 'de' });
  expect(describeError(error)).toBe('2 rows of de');
});

test('invalidRecord names the field by its label', () => {
  const error = new AppError('invalidRecord', 'too long', { entity: 'property', field: 'houseNo' });
  expect(describeError(error)).toBe('“House number” is missing or not valid.');
});

test.each([new TypeError('x is undefined'), new AppError('unknownCode', 'internal'), null])(
  '%s gives a plain sentence',
  (error) => {
    expect(describeError(error)).toBe('That did not work. Please try again.');
  },
);
