import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import type { Bbox } from '@switchback/core';
import { PbfWriter } from 'pbf';
import { Compression, type Entry, TileType, zxyToTileId } from 'pmtiles';

// PMTiles version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md

const HEADER_BYTES = 127;
/** The header and the root directory have to fit in the first 16 kB. */
const MAX_ROOT_BYTES = 16_384 - HEADER_BYTES;
const MIN_LEAF_ENTRIES = 4096;

export interface Tile {
  z: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

function packDirectory(entries: Entry[]): Buffer {
  const pbf = new PbfWriter();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) => pbf.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) pbf.writeVarint(runLength);
  for (const { length } of entries) pbf.writeVarint(length);
  entries.forEach(({ offset }, i) =>
    pbf.writeVarint(i > 0 && offset === entries[i - 1]!.offset + entries[i - 1]!.length ? 0 : offset + 1),
  );
  return gzipSync(pbf.finish());
}

function packDirectories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  let root = packDirectory(entries);
  let leaves: Buffer[] = [];
  for (let perLeaf = MIN_LEAF_ENTRIES; root.length > MAX_ROOT_BYTES; perLeaf *= 2) {
    const pointers: Entry[] = [];
    leaves = [];
    for (let first = 0, offset = 0; first < entries.length; first += perLeaf) {
      const leaf = packDirectory(entries.slice(first, first + perLeaf));
      pointers.push({ tileId: entries[first]!.tileId, offset, length: leaf.length, runLength: 0 });
      leaves.push(leaf);
      offset += leaf.length;
    }
    root = packDirectory(pointers);
  }
  return { root, leaves: Buffer.concat(leaves) };
}

/** Writes tiles, given in any order, as an archive. All but pictures are gzipped. */
export async function writeArchive(
  path: string,
  type: TileType,
  bbox: Bbox,
  tiles: Iterable<Tile> | AsyncIterable<Tile>,
): Promise<void> {
  const gzipped = type !== TileType.Png;
  const stored: { tileId: number; z: number; bytes: Uint8Array }[] = [];
  for await (const { z, x, y, bytes } of tiles)
    stored.push({ tileId: zxyToTileId(z, x, y), z, bytes: gzipped ? gzipSync(bytes) : bytes });
  stored.sort((a, b) => a.tileId - b.tileId);

  let dataBytes = 0;
  const entries = stored.map(({ tileId, bytes: { length } }) => ({
    tileId,
    offset: (dataBytes += length) - length,
    length,
    runLength: 1,
  }));
  const { root, leaves } = packDirectories(entries);
  const metadata = gzipSync('{}');

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  const sections = [root.length, metadata.length, leaves.length, dataBytes].flatMap((length) => [
    (offset += length) - length,
    length,
  ]);
  [...sections, entries.length, entries.length, entries.length].forEach((value, i) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * i),
  );
  const [minZoom, maxZoom] = [stored[0]?.z ?? 0, stored.at(-1)?.z ?? 0];
  const clustered = 1;
  header.set(
    [clustered, Compression.Gzip, gzipped ? Compression.Gzip : Compression.None, type, minZoom, maxZoom],
    96,
  );
  bbox.forEach((degrees, i) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * i));
  header[118] = minZoom;
  [0, 1].forEach((i) => header.writeInt32LE(Math.round((bbox[i]! + bbox[i + 2]!) * 5e6), 119 + 4 * i));
  await writeFile(path, [header, root, metadata, leaves, ...stored.map(({ bytes }) => bytes)], {
    flush: true,
  });
}
