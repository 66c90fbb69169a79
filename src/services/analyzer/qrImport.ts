import { runQrAttempts } from '../../domain/analyzer/qrAttempts';
import { decodeAnalyzerBytes } from '../../domain/analyzer/readAnalyzerData';
import { AppError } from '../../domain/errors/appError';
import type { QrDecoderHandle, ViewfinderHandle } from '../../ports/analyzer';
import type { ImportControl } from './importControl';
import { raceImportTimeout } from './importTimeout';

// The first byte of gzip, and what a text decoder makes of the bytes that follow it.
const BINARY_MARKERS = ['\u001f', '\ufffd'];

/** Whether the camera's text stands for a binary code, whose bytes only a still can deliver. */
export function isBinaryCode(cameraText: string): boolean {
  return cameraText === '' || BINARY_MARKERS.some((marker) => cameraText.includes(marker));
}

/** Photographs the code in the viewfinder and returns its text, inflated if it is compressed. */
export async function readCodeFromStill(
  decoder: QrDecoderHandle,
  viewfinder: ViewfinderHandle,
  { signal, onProgress }: ImportControl,
): Promise<string> {
  const uri = await viewfinder.takeStill().catch((error: unknown) => {
    throw new AppError('qrCameraFailed', `takeStill failed: ${String(error)}`);
  });
  const bytes = await runQrAttempts(
    (attempt) => raceImportTimeout(decoder.findCode(uri, attempt), signal),
    onProgress,
  );
  return decodeAnalyzerBytes(bytes);
}
