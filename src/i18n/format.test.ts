import moment from 'moment';
import { createFormat } from './format';

const german = createFormat('de');
const english = createFormat('en');

test('dates follow the language', () => {
  expect(german.formatDate('2027-01-07')).toBe('07.01.2027');
  expect(german.formatLongDate('2027-01-07')).toBe('Donnerstag, 7. Januar');
  expect(english.formatDate('2027-01-07')).toBe('07/01/2027');
});

test('money follows the language', () => {
  expect(german.formatMoney('1028.56')).toBe('1.028,56\u00a0€');
  expect(english.formatMoney('1028.56')).toBe('€1,028.56');
});

test.each([
  ['2027-01-07T09:59:30Z', 'gerade eben'],
  ['2027-01-07T09:55:00Z', 'vor 5 Minuten'],
])('at 10:00, %s is "%s"', (instant, expected) => {
  expect(german.formatRelativeTime(instant, '2027-01-07T10:00:00Z')).toBe(expected);
});

test("loading German leaves moment's default locale English", () => {
  expect(moment.locale()).toBe('en');
});
