import {
  buildMandateReference,
  isCreditorId,
  isMandateReference,
  isSepaIban,
  normalizeIdentifier,
} from './bankIdentifiers';
import { buildPaymentCode } from './paymentCode';

const IBAN = 'DE89370400440532013000';
const TRANSFER = { name: 'Rußmann', iban: IBAN, bic: '', amount: '28.5', reference: 'U12-2-00017' };

test.each([
  ' de89 3704 0044 0532 0130 00 ',
  'DE89-3704-0044-0532-0130-00',
  'IBAN: DE89\u00a03704 0044 0532 0130 00',
])('reads %j as the plain IBAN', (input) => {
  expect(normalizeIdentifier(input)).toBe(IBAN);
});

test.each([
  [IBAN, true],
  ['at61 1904 3002 3457 3201', true],
  ['DE89370400440532013001', false],
  ['DE8937040044053201300', false],
  ['BR1800360305000010009795493C1', false],
])('isSepaIban(%s) is %s', (input, expected) => {
  expect(isSepaIban(input)).toBe(expected);
});

test.each([
  ['DE98ZZZ09999999999', true],
  ['de98 abc 09999999999', true],
  ['DE02ZZZ01234567890', false],
  ['DE98ZZZ9999999999', false],
  ['', false],
])('isCreditorId(%s) is %s', (input, expected) => {
  expect(isCreditorId(input)).toBe(expected);
});

test.each(['10042', '', 'Müller & Söhne', '9'.repeat(80)])(
  'builds a valid mandate reference from the customer number %j',
  (customerNo) => {
    expect(
      isMandateReference(buildMandateReference(customerNo, '2027-01-08', crypto.randomUUID())),
    ).toBe(true);
  },
);

test.each(['A'.repeat(36), 'MÜLLER-1', 'A 1'])('refuses the mandate reference %j', (reference) => {
  expect(isMandateReference(reference)).toBe(false);
});

test('a payment code has the elements of EPC069-12 in order', () => {
  expect(buildPaymentCode(TRANSFER)).toBe(
    `BCD\n002\n1\nSCT\n\nRussmann\n${IBAN}\nEUR28.50\n\n\nU12-2-00017`,
  );
});

test('a line break in the name does not displace the IBAN', () => {
  expect(buildPaymentCode({ ...TRANSFER, name: 'Firm\nDE00' })!.split('\n')[6]).toBe(IBAN);
});

test.each(['0.00', '-5.00', '1000000000.00'])('there is no payment code for %s', (amount) => {
  expect(buildPaymentCode({ ...TRANSFER, amount })).toBeNull();
});
