/** In a browser the server keeps the token in an HttpOnly cookie, which no script can read. */
export const TOKEN_IN_COOKIE = true;

export const readRefreshToken = (): Promise<null> => Promise.resolve(null);

export const keepRefreshToken = (): Promise<void> => Promise.resolve();
