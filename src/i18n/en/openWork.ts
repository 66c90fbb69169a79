export const openWork = {};
