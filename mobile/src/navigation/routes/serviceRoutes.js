export const SERVICE_ROUTES = [];
