import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { type Bbox, bboxesIntersect } from '@switchback/core';
import { unzipSync } from 'fflate';
import type { HeightGrid } from './height-grid';

const VOID = -32_768;

/** An SRTM tile is named for its south-west corner, as in N47E009. */
function boxOfName(name: string): Bbox | null {
  const [, northSouth, lat, eastWest, lon] =
    /([NS])(\d\d)([EW])(\d{3})/.exec(basename(name).toUpperCase()) ?? [];
  if (!lat) return null;
  const south = Number(lat) * (northSouth === 'N' ? 1 : -1);
  const west = Number(lon) * (eastWest === 'E' ? 1 : -1);
  return [west, south, west + 1, south + 1];
}

function decode(name: string, bytes: Uint8Array): HeightGrid {
  const box = boxOfName(name);
  if (!box) throw new Error('its name does not say where it lies, as N47E009.hgt does');
  const side = Math.sqrt(bytes.length / 2);
  if (!Number.isInteger(side) || side < 2)
    throw new Error('it is cut short, or is not a square of 16-bit heights');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const metres = new Float32Array(side * side);
  for (let i = 0; i < metres.length; i++) {
    const value = view.getInt16(2 * i);
    metres[i] = value === VOID ? NaN : value;
  }
  return {
    west: box[0],
    north: box[3],
    lonStep: 1 / (side - 1),
    latStep: 1 / (side - 1),
    width: side,
    height: side,
    metres,
  };
}

/** The tiles in an .hgt file, or in a zip of them, that touch `bbox`. */
export async function readHgt(path: string, bbox: Bbox): Promise<HeightGrid[]> {
  const isWanted = (name: string): boolean => bboxesIntersect(boxOfName(name) ?? bbox, bbox);
  if (!isWanted(path)) return [];
  const bytes = await readFile(path);
  if (!/\.zip$/i.test(path)) return [decode(path, bytes)];
  const files = unzipSync(bytes, {
    filter: ({ name }) => /(^|\/)[^./][^/]*\.hgt$/i.test(name) && isWanted(name),
  });
  return Object.entries(files).map(([name, tile]) => decode(name, tile));
}
