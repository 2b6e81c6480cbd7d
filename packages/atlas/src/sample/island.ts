import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bboxOfLine } from '@switchback/core';
import { columnOf, GRID, positionAt, rowOf, TILE } from './grid';
import { drawLandscape } from './landscape';
import { OsmDocument } from './osm-document';
import { chooseSites } from './sites';
import { makeTerrain } from './terrain';
import { drawWays } from './ways';

function toHgt(heights: Float32Array): Buffer {
  const hgt = Buffer.alloc(TILE.side * TILE.side * 2);
  for (const [cell, height] of heights.entries()) {
    if (height > 0)
      hgt.writeInt16BE(
        Math.round(height),
        2 * ((GRID.top + rowOf(cell)) * TILE.side + GRID.left + columnOf(cell)),
      );
  }
  return hgt;
}

/** Makes up an island, the same one every time, and writes it in the formats that real regions come in. */
export async function writeSampleIsland(dir: string): Promise<{ source: string; elevationPath: string }> {
  const terrain = makeTerrain();
  const sites = chooseSites(terrain);
  const osm = new OsmDocument();
  drawLandscape(osm, terrain, sites);
  drawWays(osm, terrain, sites);

  const files = { source: join(dir, 'sample-island.osm'), elevationPath: join(dir, `${TILE.name}.hgt`) };
  await writeFile(
    files.source,
    osm.toXml(bboxOfLine([positionAt(0, 0), positionAt(GRID.width, GRID.height)])),
  );
  await writeFile(files.elevationPath, toHgt(terrain.heights));
  return files;
}
