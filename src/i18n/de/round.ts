import type { round as english } from '../en/round';

export const round: typeof english = {};
