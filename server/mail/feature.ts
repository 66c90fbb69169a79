import type { ServerFeature } from '../feature';

export const mailFeature: ServerFeature = {};
