import type { ServerFeature } from '../feature';

export const importFeature: ServerFeature = {};
