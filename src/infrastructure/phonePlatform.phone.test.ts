import { createPhonePlatform } from './phonePlatform';

test('the phone talks HTTPS only, by default to the address of the build', () => {
  const settings = { defaultServerUrl: 'https://kehrtag.example.com', privacyPolicyUrl: '' };
  expect(createPhonePlatform(settings).http).toMatchObject({
    allowedProtocols: ['https:'],
    defaultServerUrl: 'https://kehrtag.example.com',
  });
});
