import { createSecretKey, type KeyObject, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const KEY_BYTES = 32;

/** Linking a finished file into place means that neither a crash nor a second process meets half a key. */
async function createKeyFile(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    await rm(draft);
  }
}

/** The secret behind every token, made on the first start. */
export async function loadSigningKey(dataDir: string): Promise<KeyObject> {
  const file = join(dataDir, 'signing.key');
  if (!existsSync(file)) await createKeyFile(file);
  const bytes = await readFile(file);
  if (bytes.length < KEY_BYTES)
    throw new Error(`${file} is damaged. Delete it to make a new key; members then sign in again.`);
  return createSecretKey(bytes);
}
