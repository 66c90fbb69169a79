import { execFileSync } from 'node:child_process';
import { describe } from 'node:test';
import { checkAppConfig } from './appConfigChecks';
import { checkBundle } from './bundleChecks';
import { checkBuiltServer } from './serverChecks';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://preset.example.com',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://publisher.example.com/privacy',
};
const PRESET_URLS = Object.values(BUILD_SETTINGS);

execFileSync('npm', ['run', 'build'], {
  env: { ...process.env, ...BUILD_SETTINGS },
  stdio: 'inherit',
});

describe('the iOS bundle', () => checkBundle('ios', PRESET_URLS));
describe('the Android bundle', () => checkBundle('android', PRESET_URLS));
describe('the app config', checkAppConfig);
describe('the built server', checkBuiltServer);
