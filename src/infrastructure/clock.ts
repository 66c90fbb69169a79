import type { Clock } from '../ports/device';

export const clock: Clock = { getNow: () => new Date() };
