import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import {
  type BuildOptions,
  buildRegion,
  readRegion,
  REGION_FORMAT,
  type RegionManifest,
} from '@switchback/atlas';
import type { Store } from '../../store';
import { deleteRegion, findRegion, listRegions, storeRegion } from './catalog';
import { createRegionFolder, regionDir, removeAbandonedFolders, removeRegionFolder } from './folders';

export interface RegionImport extends Omit<BuildOptions, 'outDir'> {
  name: string;
  sample?: boolean;
}

/** "liechtenstein" for "downloads/liechtenstein-latest.osm.pbf". */
export function regionNameOf(source: string): string {
  return basename(source).replace(/(-latest)?(\.osm)?(\.pbf|\.gz|\.xml)?$/i, '');
}

async function fingerprintOf({
  sources,
  elevationPath,
}: Pick<BuildOptions, 'sources' | 'elevationPath'>): Promise<string> {
  const hash = createHash('sha1').update(String(REGION_FORMAT));
  for (const path of elevationPath ? [...sources, elevationPath] : sources) {
    const { size, mtimeMs } = await stat(path).catch((cause: unknown) => {
      throw new Error(`There is no file or folder at ${path}.`, { cause });
    });
    hash.update(JSON.stringify([resolve(path), size, mtimeMs]));
  }
  return hash.digest('hex');
}

/** Whether a region of this name was made from these very files. */
export async function isImported({ db }: Store, request: RegionImport): Promise<boolean> {
  return (await findRegion(db, request.name))?.fingerprint === (await fingerprintOf(request));
}

/** Builds a region beside the one in service, then swaps it in. A failure leaves the old one as it was. */
export async function importRegion(
  { db, dataDir }: Store,
  { name, sample, ...options }: RegionImport,
): Promise<RegionManifest> {
  const fingerprint = await fingerprintOf(options);
  const folder = await createRegionFolder(dataDir);
  let unused: string | undefined = folder;
  try {
    const outDir = regionDir(dataDir, folder);
    const manifest = await buildRegion({ ...options, outDir });
    const { title, bbox, trailCount } = manifest;
    const region = await readRegion(outDir);
    const row = {
      name,
      title: title ?? name,
      folder,
      bbox: JSON.stringify(bbox),
      trailCount,
      fingerprint,
      importedAt: Date.now(),
    };
    unused = (await storeRegion(db, { ...row, sample: sample ? 1 : 0 }, region.trails(), region.places()))
      ?.folder;
    await removeAbandonedFolders(
      dataDir,
      (await listRegions(db)).map((kept) => kept.folder),
    );
    return manifest;
  } finally {
    if (unused) await removeRegionFolder(dataDir, unused);
  }
}

export async function removeRegion({ db, dataDir }: Store, name: string): Promise<void> {
  const removed = await deleteRegion(db, name);
  if (!removed) throw new Error(`There is no region named "${name}". "region list" shows the names.`);
  await removeRegionFolder(dataDir, removed.folder);
}
