export const gateRoutes = {};
