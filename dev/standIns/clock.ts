import type { Clock } from '../../src/ports/device';
import { CLOCK_OFFSET_KEY } from '../storageKeys';

/** The browser's time, plus the offset that a journey has set. */
export const clock: Clock = {
  getNow: () => new Date(Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY))),
};
