import { HOUR_MS } from '../dates/durations';
import { MEBIBYTE } from '../limits';

export const MAILS_PER_DISTRICT_AND_HOUR = 200;

/** In base64 this stays under the 25 MB that most mail providers accept. */
export const MAX_ATTACHMENT_BYTES = 17 * MEBIBYTE;

/**
 * When the hourly limit lets the last of `queuedCount` e-mails go; null if it delays none.
 * `sentTimes` are those of the district's latest e-mails, newest first.
 */
export function estimateLastSending(
  sentTimes: readonly string[],
  queuedCount: number,
  now: Date,
): Date | null {
  if (queuedCount === 0) return null;
  const fullHours = Math.floor((queuedCount - 1) / MAILS_PER_DISTRICT_AND_HOUR);
  const indexInHour = (queuedCount - 1) % MAILS_PER_DISTRICT_AND_HOUR;
  // An e-mail may go an hour after the one that lies the limit's number of e-mails before it.
  const blockingTime = sentTimes[MAILS_PER_DISTRICT_AND_HOUR - 1 - indexInHour];
  const unblockedMs = blockingTime ? Date.parse(blockingTime) + HOUR_MS : 0;
  const sendingMs = Math.max(now.getTime(), unblockedMs) + fullHours * HOUR_MS;
  return sendingMs > now.getTime() ? new Date(sendingMs) : null;
}

/** Splits `items`, in order, into as few parts as the limits allow. An oversized item is alone. */
export function splitAtLimits<Item extends { byteCount: number }>(
  items: readonly Item[],
  limits: { itemCount: number; byteCount: number },
): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    const part = parts.at(-1);
    const byteCount = (part ?? []).reduce((sum, other) => sum + other.byteCount, item.byteCount);
    if (part && part.length < limits.itemCount && byteCount <= limits.byteCount) part.push(item);
    else parts.push([item]);
  }
  return parts;
}
