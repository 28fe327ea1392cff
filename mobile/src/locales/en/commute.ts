export const commute = {};
