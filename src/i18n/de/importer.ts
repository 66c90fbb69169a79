import type { importer as english } from '../en/importer';

export const importer: typeof english = {};
