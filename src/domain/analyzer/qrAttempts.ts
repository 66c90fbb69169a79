import { AppError } from '../errors/appError';

export interface QrAttempt {
  /** The pixels of the image's shorter side. */
  side: number;
  contrast: number;
}

// jsQR can misjudge a dense code's module size at one scale and get it right at the next.
// Decoding time grows with the pixel count, so small sizes come first. Less contrast keeps
// sensor noise on blank paper below the level that jsQR takes for an edge.
const ATTEMPTS: QrAttempt[] = [
  { side: 560, contrast: 0.4 },
  { side: 640, contrast: 0.4 },
  { side: 760, contrast: 1 },
  { side: 900, contrast: 0.3 },
];

/** Returns the bytes of the QR code from the first attempt that finds one. */
export async function runQrAttempts(
  findCode: (attempt: QrAttempt) => Promise<Uint8Array | null>,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  for (const [index, attempt] of ATTEMPTS.entries()) {
    onProgress?.((index + 1) / (ATTEMPTS.length + 1));
    const bytes = await findCode(attempt);
    if (bytes) return bytes;
  }
  throw new AppError('qrCodeNotFound', `no QR code found in ${ATTEMPTS.length} attempts`);
}
