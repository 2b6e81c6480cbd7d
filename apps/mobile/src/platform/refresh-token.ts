import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
/** The default would hide the token while the phone is locked in a pocket. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const TOKEN_IN_COOKIE: boolean = false;

export function readRefreshToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function keepRefreshToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
