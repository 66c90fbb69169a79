import { AppError } from '../errors/appError';

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\//i;

/**
 * The canonical URL of a server address as a user typed it. An address without a scheme gets the
 * first of `allowedProtocols`.
 */
export function parseServerAddress(address: string, allowedProtocols: readonly string[]): string {
  const text = address.trim();
  const url = parseUrl(SCHEME_PATTERN.test(text) ? text : `${allowedProtocols[0]}//${text}`);
  // A user name means that an e-mail address was typed into the wrong field.
  if (!url?.host || url.username) {
    throw new AppError('invalidServerAddress', 'The server address is not a host name or URL');
  }
  if (!allowedProtocols.includes(url.protocol)) {
    throw new AppError('insecureServerAddress', `The protocol ${url.protocol} is not allowed`);
  }
  return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
