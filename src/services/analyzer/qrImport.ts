import { decodeJpeg, decodeQrImage } from '../../domain/analyzer/qrImage';
import { decodeAnalyzerBytes } from '../../domain/analyzer/readAnalyzerData';
import { AppError } from '../../domain/errors/appError';
import type { QrScanner, ViewfinderHandle } from '../../ports/analyzer';
import type { ImportControl } from './importControl';
import { throwIfCancelled } from './importTimeout';

// The first byte of gzip, and what a text decoder makes of the bytes that follow it.
const BINARY_MARKERS = ['\u001f', '\ufffd'];

/** Whether the camera's text stands for a binary code, whose bytes only a still can deliver. */
export function isBinaryCode(cameraText: string): boolean {
  return cameraText === '' || BINARY_MARKERS.some((marker) => cameraText.includes(marker));
}

/** Photographs the code in the viewfinder and returns its text, inflated if it is compressed. */
export async function readCodeFromStill(
  scanner: Pick<QrScanner, 'cropImage'>,
  viewfinder: ViewfinderHandle,
  { signal, onProgress }: ImportControl,
): Promise<string> {
  const uri = await viewfinder.takeStill().catch((error: unknown) => {
    throw new AppError('qrCameraFailed', `takeStill failed: ${String(error)}`);
  });
  const bytes = await decodeQrImage(async (side) => {
    const jpeg = await scanner.cropImage(uri, side);
    throwIfCancelled(signal);
    return decodeJpeg(jpeg);
  }, onProgress);
  return decodeAnalyzerBytes(bytes);
}
