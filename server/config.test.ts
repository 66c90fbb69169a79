import { readServerConfig, readServiceConfig } from './config';

const DATABASE_URL = 'postgres://localhost/kehrtag';
const VALID_ENVIRONMENT = { DATABASE_URL, BEHIND_TLS_PROXY: 'true' };

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is required'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must start with postgres://'],
  [{ BEHIND_TLS_PROXY: undefined }, 'TLS is required'],
  [{ BEHIND_TLS_PROXY: 'false' }, 'TLS is required'],
  [{ TLS_KEY_FILE: __filename }, 'TLS_CERT_FILE is required'],
  [{ TLS_CERT_FILE: `${__filename}.missing` }, 'TLS_CERT_FILE cannot be read'],
  [{ TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename }, 'not a matching PEM pair'],
  [{ PORT: 'eighty' }, 'PORT must be an integer'],
  [{ PORT: '65536' }, 'PORT must be an integer'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must start with smtp://'],
  [{ SMTP_URL: 'smtp://user:pass#word@mail.example.com' }, 'SMTP_URL is not a valid URL'],
  [{ SMTP_URL: 'smtp://mail.example.com' }, 'SMTP_URL requires MAIL_FROM'],
])('refuses %j with "%s"', (changes, message) => {
  expect(() => readServerConfig({ ...VALID_ENVIRONMENT, ...changes })).toThrow(message);
});

test('listens on the loopback interface behind a TLS proxy', () => {
  expect(readServerConfig(VALID_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 4000 });
});

test('needs no TLS setting for the admin command', () => {
  expect(readServiceConfig({ DATABASE_URL })).toMatchObject({ databaseUrl: DATABASE_URL });
});
