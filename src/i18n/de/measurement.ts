import type { measurement as english } from '../en/measurement';

export const measurement: typeof english = {};
