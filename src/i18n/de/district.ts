import type { district as english } from '../en/district';

export const district: typeof english = {};
