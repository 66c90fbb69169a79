export const detectors = {};
