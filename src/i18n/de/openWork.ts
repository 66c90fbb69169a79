import type { openWork as english } from '../en/openWork';

export const openWork: typeof english = {};
