export const OUTLOOK_ROUTES = [];
