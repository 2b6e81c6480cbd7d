import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** A folder that no region names, and that has been still for this long, is what a killed import left. */
const ABANDONED_AFTER_MS = 2 * 24 * 60 * 60 * 1000;

export function regionDir(dataDir: string, folder: string): string {
  return join(dataDir, 'regions', folder);
}

/** Every import writes a new folder, so the version being served is never touched. */
export async function createRegionFolder(dataDir: string): Promise<string> {
  const folder = randomUUID();
  await mkdir(regionDir(dataDir, folder), { recursive: true });
  return folder;
}

export function removeRegionFolder(dataDir: string, folder: string): Promise<void> {
  return rm(regionDir(dataDir, folder), { recursive: true, force: true });
}

export async function removeAbandonedFolders(dataDir: string, foldersInUse: string[]): Promise<void> {
  for (const folder of await readdir(regionDir(dataDir, ''))) {
    if (foldersInUse.includes(folder)) continue;
    const { mtimeMs } = await stat(regionDir(dataDir, folder));
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await removeRegionFolder(dataDir, folder);
  }
}
