import type { Clock } from '../ports/clock';

export const clock: Clock = { getNow: () => new Date() };
