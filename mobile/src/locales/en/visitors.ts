export const visitors = {};
