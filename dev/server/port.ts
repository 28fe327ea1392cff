export const devApiPort = 3000;
