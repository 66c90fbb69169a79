import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { AppError } from '../src/domain/errors/appError';

export type Environment = Record<string, string | undefined>;

export interface MailConfig {
  smtpUrl: string;
  senderAddress: string;
}

/** What the server and the admin command both need. */
export interface ServiceConfig {
  databaseUrl: string;
  filesDirectory: string;
  /** Null if the server sends no e-mail. */
  mail: MailConfig | null;
}

export type Transport =
  | { kind: 'certificate'; certificate: Buffer; key: Buffer }
  | { kind: 'tlsProxy' }
  /** No setting selects this: only a caller of `startServer` can hand it in. */
  | { kind: 'plainHttp' };

export interface ServerConfig extends ServiceConfig {
  host: string;
  port: number;
  transport: Transport;
}

const DEFAULT_PORT = '4000';
const MAXIMUM_PORT = 65_535;

export function readServiceConfig(environment: Environment): ServiceConfig {
  const databaseUrl = readUrl(environment, 'DATABASE_URL', ['postgres', 'postgresql']);
  if (!databaseUrl) {
    throw createConfigError('DATABASE_URL is required, such as postgres://user@host/kehrtag');
  }
  return {
    databaseUrl,
    filesDirectory: resolve(environment.FILES_DIR || '.data/files'),
    mail: readMailConfig(environment),
  };
}

export function readServerConfig(environment: Environment): ServerConfig {
  const serviceConfig = readServiceConfig(environment);
  const transport = readTransport(environment);
  // Behind a proxy the traffic is unencrypted, so by default it must not leave the host.
  const defaultHost = transport.kind === 'tlsProxy' ? '127.0.0.1' : '0.0.0.0';
  return {
    ...serviceConfig,
    host: environment.HOST || defaultHost,
    port: readPort(environment),
    transport,
  };
}

function readUrl(environment: Environment, name: string, schemes: string[]): string | null {
  const url = environment[name]?.trim();
  if (!url) return null;
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  if (!prefixes.some((prefix) => url.startsWith(prefix))) {
    throw createConfigError(`${name} must start with ${prefixes.join(' or ')}`);
  }
  return url;
}

function readPort(environment: Environment): number {
  const port = environment.PORT?.trim() || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || Number(port) > MAXIMUM_PORT) {
    throw createConfigError(`PORT must be an integer from 0 to ${MAXIMUM_PORT}, not "${port}"`);
  }
  return Number(port);
}

function readMailConfig(environment: Environment): MailConfig | null {
  const smtpUrl = readUrl(environment, 'SMTP_URL', ['smtp', 'smtps']);
  if (!smtpUrl) return null;
  if (!URL.canParse(smtpUrl)) {
    throw createConfigError('SMTP_URL is not a valid URL; percent-encode its user and password');
  }
  const senderAddress = environment.MAIL_FROM?.trim() ?? '';
  if (!/^[^\s@<>]+@[^\s@<>]+$/.test(senderAddress)) {
    throw createConfigError('SMTP_URL requires MAIL_FROM, an address such as kehrtag@example.com');
  }
  return { smtpUrl, senderAddress };
}

function readTransport(environment: Environment): Transport {
  if (environment.TLS_CERT_FILE || environment.TLS_KEY_FILE) return readCertificate(environment);
  if (/^(true|1)$/i.test(environment.BEHIND_TLS_PROXY ?? '')) return { kind: 'tlsProxy' };
  throw createConfigError(
    'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true',
  );
}

function readCertificate(environment: Environment): Transport {
  const certificate = readPemFile(environment, 'TLS_CERT_FILE');
  const key = readPemFile(environment, 'TLS_KEY_FILE');
  try {
    createSecureContext({ cert: certificate, key });
  } catch (error) {
    throw createConfigError(`TLS_CERT_FILE and TLS_KEY_FILE are not a matching PEM pair: ${error}`);
  }
  return { kind: 'certificate', certificate, key };
}

function readPemFile(environment: Environment, name: string): Buffer {
  const path = environment[name];
  if (!path) throw createConfigError(`${name} is required to serve TLS`);
  try {
    return readFileSync(path);
  } catch (error) {
    throw createConfigError(`${name} cannot be read: ${error}`);
  }
}

function createConfigError(message: string): AppError {
  return new AppError('invalidConfig', message);
}
