export const cars = {};
