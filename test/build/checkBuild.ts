import { execFileSync } from 'node:child_process';
import { describe } from 'node:test';
import { checkAppConfig } from './appConfigChecks';
import { checkBundle } from './bundleChecks';
import { checkBuiltServer } from './serverChecks';

const SERVER_URL = 'https://preset.example.com';

execFileSync('npm', ['run', 'build'], {
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  stdio: 'inherit',
});

describe('the iOS bundle', () => checkBundle('ios', SERVER_URL));
describe('the Android bundle', () => checkBundle('android', SERVER_URL));
describe('the app config', checkAppConfig);
describe('the built server', checkBuiltServer);
