export const API_URL = `${(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:4600').replace(/\/$/, '')}/api`;
