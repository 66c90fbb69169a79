import type { property as english } from '../en/property';

export const property: typeof english = {};
