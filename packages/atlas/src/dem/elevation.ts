import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type Bbox, padBbox } from '@switchback/core';
import { fillVoids, type HeightGrid, sampleGrid } from './height-grid';
import { readGeoTiff } from './read-geotiff';
import { readHgt } from './read-hgt';

export interface Elevation {
  /** False when no tile touches the region. */
  hasData: boolean;
  /** Metres above sea level, or NaN where they are unknown. */
  metresAt: (lon: number, lat: number) => number;
}

const HGT = /\.(hgt|zip)$/i;
const GEOTIFF = /\.tiff?$/i;
/** Routes and relief run on past an extract's edge. */
const MARGIN_M = 20_000;

function elevationOf(grids: readonly HeightGrid[]): Elevation {
  const finestFirst = grids.toSorted((a, b) => a.latStep - b.latStep);
  return {
    hasData: grids.length > 0,
    metresAt(lon, lat) {
      for (const grid of finestFirst) {
        const metres = sampleGrid(grid, lon, lat);
        if (!Number.isNaN(metres)) return metres;
      }
      return NaN;
    },
  };
}

async function filesAt(path: string): Promise<string[]> {
  const all = (await stat(path)).isDirectory()
    ? (await readdir(path, { recursive: true })).map((name) => join(path, name))
    : [path];
  const files = all.filter(
    (file) => (HGT.test(file) || GEOTIFF.test(file)) && !basename(file).startsWith('.'),
  );
  if (files.length === 0)
    throw new Error(`There are no elevation tiles (.hgt, .hgt.zip or .tif) at ${path}.`);
  return files.sort();
}

/** Reads the tiles around a region from a file or a folder. With no path, every height is unknown. */
export async function readElevation(path: string | undefined, bbox: Bbox): Promise<Elevation> {
  const grids: HeightGrid[] = [];
  for (const file of path === undefined ? [] : await filesAt(path)) {
    try {
      grids.push(...(await (HGT.test(file) ? readHgt : readGeoTiff)(file, padBbox(bbox, MARGIN_M))));
    } catch (cause) {
      throw new Error(`Cannot read ${basename(file)}: ${(cause as Error).message}.`, { cause });
    }
  }
  grids.forEach(fillVoids);
  return elevationOf(grids);
}
