export const district = {};
