export const dosesRoutes = [];
