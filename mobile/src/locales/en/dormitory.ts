export const dormitory = {};
