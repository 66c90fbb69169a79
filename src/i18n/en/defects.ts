export const defects = {};
