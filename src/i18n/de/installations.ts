import type { installations as english } from '../en/installations';

export const installations: typeof english = {};
