export const measurement = {};
