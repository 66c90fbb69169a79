import { loginSchema } from '../account/accountSchemas';
import { isEmailAddress, isStorableEmailAddress } from './emailAddress';

test.each([
  'erika.muster+kamin@example.com',
  "o'brien@example.com",
  'info@müller-bau.example',
  'INFO@MÜLLER-BAU.example',
  'info@xn--mller-bau-q9a.example',
  'post@rußmann.example',
])('accepts %j', (text) => {
  expect(isEmailAddress(text)).toBe(true);
});

test.each([
  'foo@bar',
  'erika..muster@example.com',
  'erika@example,com',
  'jürgen@example.com',
  'erika@example.com\u200b',
  'erika\ud800@example.com',
  'Erika <erika@example.com>',
  'a@example.com,b@example.com',
  '"a\r\nBcc: b@example.com"@example.com',
])('refuses %j', (text) => {
  expect(isEmailAddress(text)).toBe(false);
});

test('an address that version 1.0 queued stays storable', () => {
  expect(isStorableEmailAddress('erika..muster@example.com')).toBe(true);
});

test('an account of version 1.0 without a top-level domain can sign in', () => {
  expect(loginSchema.isValidSync({ email: 'chef@localhost', password: 'secret' })).toBe(true);
});
