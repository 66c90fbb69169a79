import { parseDecimal } from './parseDecimal';

test.each([
  ['20', '20'],
  [' 20,5 ', '20.5'],
  ['20.5', '20.5'],
  [',5', '0.5'],
  ['-,5', '-0.5'],
  ['−3', '-3'],
  ['20,', '20'],
  ['0,125', '0.125'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1.234.567', '1234567'],
])('reads %j as %s', (input, value) => {
  expect(parseDecimal(input)).toEqual({ value });
});

test.each(['1.234', '1,234'])('reports %s as ambiguous', (input) => {
  expect(parseDecimal(input)).toEqual({ problem: 'ambiguousNumber' });
});

test.each(['', '-', ',', '1e3', '1,2,3', '12.34,5', 'zwanzig'])('refuses %j', (input) => {
  expect(parseDecimal(input)).toEqual({ problem: 'notANumber' });
});
