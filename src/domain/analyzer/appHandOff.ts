import { toUint8Array } from 'js-base64';
import { AppError } from '../errors/appError';
import type { AnalyzerReading } from './analyzerReading';
import { assertAnalyzerDataSize, readAnalyzerBytes } from './readAnalyzerData';

const APPLICATION_ID = 'de.kehrtag.kehrtag';

/** testo's apps answer to the whole id on iOS, and to its last part on Android. */
export const RESPONSE_SCHEMES = [APPLICATION_ID, APPLICATION_ID.split('.').at(-1)].map(
  (id) => `testoapp+${id}`,
);

export function buildHandOffUrl(urlScheme: string): string {
  return `${urlScheme}://start?bundleid=${APPLICATION_ID}&userinfo=0`;
}

export function isHandOffResponse(url: string): boolean {
  return RESPONSE_SCHEMES.some((scheme) => url.startsWith(`${scheme}://data`));
}

export function readHandOffResponse(url: string): AnalyzerReading[] {
  assertAnalyzerDataSize(url.length);
  return readAnalyzerBytes(decodePayload(url));
}

function decodePayload(url: string): Uint8Array {
  const [, payload = ''] = /[?&]json=([^&#]*)/.exec(url) ?? [];
  try {
    // URL-safe base64, padded with commas.
    return toUint8Array(decodeURIComponent(payload).replaceAll(',', ''));
  } catch (error) {
    throw new AppError('analyzerDataDamaged', `invalid base64 in parameter json: ${String(error)}`);
  }
}
