import { buildContactLinks, type ContactChannels } from './contactLinks';

const ADDRESS = { street: 'Hof & Garten', houseNo: '2', postcode: '01067', city: 'Dresden' };
const ENCODED_ADDRESS = 'Hof%20%26%20Garten%202%2C%2001067%20Dresden';

function buildLinks(channels: Partial<ContactChannels>) {
  return buildContactLinks({ phone: null, mobile: null, email: null, ...channels }, ADDRESS, 'ios');
}

test.each([
  ['040 / 66969-100', 'tel:04066969100'],
  ['(040) 66969100', 'tel:04066969100'],
  ['+49 (0)40 66969100', 'tel:+494066969100'],
  ['Büro: 040 66969100, privat 040 66969200', 'tel:04066969100'],
  ['unbekannt', null],
])('dials %s as %s', (phone, expected) => {
  expect(buildLinks({ phone }).call).toBe(expected);
});

test('sends a text message to the mobile number', () => {
  expect(buildLinks({ phone: '040 66969100', mobile: '0171 3920001' }).text).toBe(
    'sms:01713920001',
  );
});

test('keeps an e-mail address from adding headers', () => {
  expect(buildLinks({ email: 'a@example.com?bcc=b' }).email).toBe('mailto:a@example.com%3Fbcc%3Db');
});

test.each([
  ['ios', `https://maps.apple.com/?q=${ENCODED_ADDRESS}`],
  ['android', `geo:0,0?q=${ENCODED_ADDRESS}`],
])('opens the address in the map app on %s', (operatingSystem, expected) => {
  expect(buildContactLinks(undefined, ADDRESS, operatingSystem).map).toBe(expected);
});

test('prefers coordinates to the address', () => {
  const location = { ...ADDRESS, lat: 51.05, lon: 13.74 };
  expect(buildContactLinks(undefined, location, 'android').map).toBe('geo:0,0?q=51.05,13.74');
});
