import type { ServerFeature } from '../feature';

export const filesFeature: ServerFeature = {};
