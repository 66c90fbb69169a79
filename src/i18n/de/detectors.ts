import type { detectors as english } from '../en/detectors';

export const detectors: typeof english = {};
