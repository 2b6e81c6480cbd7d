import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles, TileType } from 'pmtiles';
import { describe, expect, it } from 'vitest';
import { ringContains } from '../extract';
import { scratchFolder } from '../testing/scratch';
import { at, type Point, Sketch, square, terrain } from '../testing/sketch';
import { contourTile, decodeTerrainTile, terrainTile, type Tile, tilesCovering, writeArchive } from '.';
import { groundOf } from './coast';

const { folder } = scratchFolder();

async function archiveOf(tiles: Tile[]): Promise<PMTiles> {
  const path = join(folder(), 'test.pmtiles');
  await writeArchive(path, TileType.Png, [9, 47, 10, 48], tiles);
  const bytes = new Uint8Array(readFileSync(path));
  return new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
}

describe('an archive, as the official reader sees it', () => {
  it('holds more tiles than its root directory can list', async () => {
    const tiles = Array.from({ length: 20_000 }, (_, i) => ({
      z: 14,
      x: i % 16_384,
      y: (i * i) % 16_381,
      bytes: Buffer.from(`tile ${i}`),
    }));
    const archive = await archiveOf(tiles);
    const header = await archive.getHeader();
    expect(header).toMatchObject({
      numAddressedTiles: 20_000,
      minZoom: 14,
      maxZoom: 14,
      minLon: 9,
      maxLat: 48,
    });
    expect(header.leafDirectoryLength).toBeGreaterThan(0);
    for (const { z, x, y, bytes } of tiles.filter((_, i) => i % 97 === 0)) {
      expect(Buffer.from((await archive.getZxy(z, x, y))!.data)).toEqual(bytes);
    }
    expect(await archive.getZxy(14, 5, 6)).toBeUndefined();
  });

  it('may be empty', async () => {
    expect(await (await archiveOf([])).getZxy(0, 0, 0)).toBeUndefined();
  });
});

describe('land and sea', () => {
  function groundAt(coasts: Point[][], ...points: Point[]): string[] {
    const sketch = new Sketch();
    for (const coast of coasts) sketch.way({ natural: 'coastline' }, ...coast);
    const ground = groundOf(sketch);
    return points.map((point) => {
      const top = ground.findLast(
        ({ shape }) =>
          shape.type === 'MultiPolygon' &&
          shape.coordinates[0]!.every((ring, i) => ringContains(ring, at(point)) === (i === 0)),
      );
      return (top!.properties as { kind: string }).kind;
    });
  }
  const northward = (x: number): Point[] => [
    [x, -6000],
    [x, 0],
    [x, 6000],
  ];

  it('is all land with no coast', () => {
    expect(groundAt([], [0, 0])).toEqual(['land']);
  });

  it('has land inside an island', () => {
    expect(groundAt([square([0, 0], 900)], [400, 400], [-400, 0])).toEqual(['land', 'sea']);
  });

  it('has land on the left of a coast that the extract cuts', () => {
    expect(groundAt([northward(0)], [-4000, 4000], [4000, 0])).toEqual(['land', 'sea']);
    expect(groundAt([northward(0).reverse()], [-4000, 4000], [4000, 0])).toEqual(['sea', 'land']);
  });

  it('keeps a strait open between two coasts', () => {
    const coasts = [northward(-1000), northward(1000).reverse()];
    expect(groundAt(coasts, [-3000, 0], [0, 0], [3000, 0])).toEqual(['land', 'sea', 'land']);
  });
});

describe('terrain tiles', () => {
  const [lon, lat] = at([0, 0]);
  const address = [...tilesCovering([lon, lat, lon, lat], 12)][0]!;

  it('keep heights to half a metre, below the sea too', async () => {
    const heights = await decodeTerrainTile(
      (await terrainTile(
        terrain(() => -27.4),
        address,
      ))!,
    );
    expect(new Set(heights)).toEqual(new Set([-27.5]));
  });

  it('draw contours at round heights in both units', () => {
    const hill = terrain((x, y) => Math.max(1010, 1190 - Math.hypot(x, y) / 5));
    const { layers } = new VectorTile(new PbfReader(contourTile(hill, address)!));
    const levelsOf = (name: string) =>
      Array.from({ length: layers[name]!.length }, (_, i) => layers[name]!.feature(i).properties.level);
    expect(levelsOf('contourMetres')).toEqual([1050, 1100, 1150]);
    expect(levelsOf('contourFeet')).toEqual([3400, 3600, 3800]);
  });

  it('are absent where heights are unknown', async () => {
    expect([await terrainTile(terrain(), address), contourTile(terrain(), address)]).toEqual([null, null]);
  });
});
