import { createPhonePlatform } from './phonePlatform';

test('the phone talks HTTPS only, by default to the address of the build', () => {
  expect(createPhonePlatform('https://kehrtag.example.com').http).toMatchObject({
    allowedProtocols: ['https:'],
    defaultServerUrl: 'https://kehrtag.example.com',
  });
});
