export const analyzer = {};
