import { hasErrorCode } from '../../domain/errors/appError';
import type { Clock } from '../../ports/device';

interface SizeRange {
  minimum: number;
  maximum: number;
}

/** Sends or fetches at most `maxBytes`. Returns the bytes moved, or null if nothing was left. */
type PartTransfer = (maxBytes: number) => Promise<number | null>;

// A dropped connection loses one request, and more urgent work waits for one.
const TARGET_DURATION_MS = 4000;
const MAX_GROWTH_FACTOR = 4;
// The maximum is below nginx's default limit for a request body.
const PART_BYTES: SizeRange = { minimum: 32 * 1024, maximum: 512 * 1024 };

/** The size at which the next request takes about `TARGET_DURATION_MS`. */
export function computeNextSize(
  last: { limit: number; size: number; durationMs: number },
  { minimum, maximum }: SizeRange,
): number {
  const fittingSize = Math.floor((last.size * TARGET_DURATION_MS) / Math.max(1, last.durationMs));
  return Math.max(minimum, Math.min(fittingSize, MAX_GROWTH_FACTOR * last.limit, maximum));
}

/**
 * Repeats `transferPart` until nothing is left, in parts that fit the link's speed. A connection
 * that drops after a part has arrived is retried at once, so progress never counts as a failure.
 */
export async function transferInParts(clock: Clock, transferPart: PartTransfer): Promise<void> {
  let limit = PART_BYTES.minimum;
  let hasProgressed = false;
  for (;;) {
    const startMs = clock.getNow().getTime();
    try {
      const size = await transferPart(limit);
      if (size === null) return;
      const durationMs = clock.getNow().getTime() - startMs;
      limit = computeNextSize({ limit, size, durationMs }, PART_BYTES);
      hasProgressed = true;
    } catch (error) {
      if (!hasProgressed || !hasErrorCode(error, 'serverUnreachable')) throw error;
      limit = PART_BYTES.minimum;
      hasProgressed = false;
    }
  }
}
