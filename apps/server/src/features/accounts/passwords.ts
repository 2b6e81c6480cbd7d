import { hash, verify } from '@node-rs/argon2';

/** The same password can reach us composed or decomposed, depending on the keyboard. */
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** Takes as long without a hash as with one, so that the time does not tell which emails have accounts. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}
