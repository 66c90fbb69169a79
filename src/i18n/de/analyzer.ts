import type { analyzer as english } from '../en/analyzer';

export const analyzer: typeof english = {};
