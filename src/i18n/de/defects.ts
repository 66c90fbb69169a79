import type { defects as english } from '../en/defects';

export const defects: typeof english = {};
