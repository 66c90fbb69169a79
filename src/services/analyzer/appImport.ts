import type { AnalyzerReading } from '../../domain/analyzer/analyzerReading';
import {
  buildHandOffUrl,
  isHandOffResponse,
  readHandOffResponse,
} from '../../domain/analyzer/appHandOff';
import { AppError } from '../../domain/errors/appError';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/subscription';
import { raceImportTimeout } from './importTimeout';

/** Opens the maker's app and accepts one response, only for as long as this call is waiting. */
export async function importFromApp(
  { links, appLifecycle }: Pick<Platform, 'links' | 'appLifecycle'>,
  urlScheme: string,
  signal: AbortSignal,
): Promise<AnalyzerReading[]> {
  let stopListening: Unsubscribe | undefined;
  const responseUrl = new Promise<string>((resolve, reject) => {
    stopListening = links.subscribe((url) => {
      if (isHandOffResponse(url)) resolve(url);
    });
    links.openUrl(buildHandOffUrl(urlScheme)).catch((error: unknown) => {
      reject(new AppError('analyzerAppMissing', `cannot open ${urlScheme}: ${String(error)}`));
    });
  });
  try {
    return readHandOffResponse(await raceImportTimeout(responseUrl, signal, appLifecycle));
  } finally {
    stopListening?.();
  }
}
