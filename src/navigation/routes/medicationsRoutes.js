export const medicationsRoutes = [];
