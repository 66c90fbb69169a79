import type { Clock } from '../ports/device';

// eslint-disable-next-line no-restricted-syntax -- This is the clock port's adapter.
export const clock: Clock = { getNow: () => new Date() };
