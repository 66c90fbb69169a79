import { buildEmailLink, buildMapLink, buildPhoneLink, listActionNumbers } from './contactLinks';
import { listPhoneNumbers, toDialString } from './phoneNumbers';

const ADDRESS = {
  street: 'Hof & Garten',
  houseNo: '2',
  postcode: '01067',
  city: 'Dresden',
  country: null,
};
const ENCODED_ADDRESS = 'Hof%20%26%20Garten%202%2C%2001067%20Dresden';

function listDialStrings(text: string): string[] {
  return listPhoneNumbers(text).map(toDialString);
}

describe('phone numbers', () => {
  test.each([
    '0341 / 1234-56',
    '(03 41) 12 34 56',
    '0341.12.34.56',
    '0341–123456',
    '+49 (0)341 123456',
    '+49 0341 123456',
    '(+49) 341 123456',
    '0049 341 123456',
    'Tel.0341123456',
    'ab 17 Uhr: 0341 123456',
    'ab 17:00 0341 123456',
    'ab 08.30 Uhr 0341 123456',
    '0341 123456 (8-12 Uhr)',
    '0341 123456 (8-12)',
    '0341 123456 8-12 Uhr',
    '0341 123456 08:00 - 12:00',
    '0341 12 34 56 bis 17h',
    '0341 123456 (2. OG)',
    '0341 123456 App. 12',
    '0341 123456 (Stand 12.03.2021)',
  ])('dials %j as +49341123456', (text) => {
    expect(listDialStrings(text)).toEqual(['+49341123456']);
  });

  test.each([
    '0341 123456 / 0171 2345678',
    '0341/123456/0171/2345678',
    '0341 123456 0171 2345678',
    '0341 123456, 0171 2345678',
    '(0341) 123456 (0171) 2345678',
    '+49 341 123456 +49 171 2345678',
    'Büro: 0341 123456 (8-12 Uhr), privat 0171 2345678',
  ])('finds two numbers in %j', (text) => {
    expect(listDialStrings(text)).toEqual(['+49341123456', '+491712345678']);
  });

  test.each([
    ['0049 (0)176 01234567', '+4917601234567'],
    ['+43 (0)1 2345678', '+4312345678'],
    ['+39 0471 123456', '+390471123456'],
    ['12 34 56', '123456'],
  ])('dials %j as %s', (text, expected) => {
    expect(listDialStrings(text)).toEqual([expected]);
  });

  test.each(['unbekannt', '8-12 Uhr', ''])('finds no number in %j', (text) => {
    expect(listPhoneNumbers(text)).toEqual([]);
  });
});

describe('a contact with a landline and a mobile number', () => {
  const numbers = listActionNumbers({ phone: '040 66969100', mobile: '0171 3920001', email: null });

  test('can be called on both', () => {
    expect(numbers.call).toEqual(['040 66969100', '0171 3920001']);
  });

  test('gets a text message on the mobile number', () => {
    expect(numbers.text.map((number) => buildPhoneLink('text', number))).toEqual([
      'sms:+491713920001',
    ]);
  });
});

test('keeps an e-mail address from adding headers', () => {
  expect(buildEmailLink('a@example.com?bcc=b')).toBe('mailto:a@example.com%3Fbcc%3Db');
});

describe('the map link', () => {
  test.each([
    ['ios', `https://maps.apple.com/?q=${ENCODED_ADDRESS}`],
    ['android', `geo:0,0?q=${ENCODED_ADDRESS}`],
  ])('opens the address in the map app on %s', (operatingSystem, expected) => {
    expect(buildMapLink(ADDRESS, operatingSystem)).toBe(expected);
  });

  test('names the country', () => {
    expect(buildMapLink({ ...ADDRESS, country: 'Schweiz' }, 'android')).toBe(
      `geo:0,0?q=${ENCODED_ADDRESS}%2C%20Schweiz`,
    );
  });

  test('prefers coordinates to the address', () => {
    const location = { ...ADDRESS, lat: 51.05, lon: 13.74 };
    expect(buildMapLink(location, 'android')).toBe('geo:0,0?q=51.05,13.74');
  });
});
