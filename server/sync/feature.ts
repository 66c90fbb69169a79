import type { ServerFeature } from '../feature';

export const syncFeature: ServerFeature = {};
