export const summaryRoutes = [];
