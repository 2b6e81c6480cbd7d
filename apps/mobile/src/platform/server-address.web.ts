export const API_URL = `${location.origin}/api`;
