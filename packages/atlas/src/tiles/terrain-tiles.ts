import { TERRAIN_TILE_PX } from '@switchback/cartography';
import { latOfMercatorY, lonOfMercatorX } from '@switchback/core';
import sharp from 'sharp';
import type { Elevation } from '../dem';
import type { TileAddress } from './tile-math';

// Terrarium encoding: metres = 256 red + green + blue / 256 - 32768.
const TERRARIUM_OFFSET_M = 32_768;
/** Finer steps only make the files larger. Coarser ones show as terraces in the shading. */
const STEPS_PER_METRE = 2;

/** The heights at the middles of a tile's `side` by `side` cells, and of `margin` more all round. */
export function heightsOfTile(
  elevation: Elevation,
  [z, x, y]: TileAddress,
  side: number,
  margin = 0,
): Float32Array {
  const width = side + 2 * margin;
  const unit = (tile: number, cell: number): number => (tile + (cell - margin + 0.5) / side) / 2 ** z;
  const heights = new Float32Array(width * width);
  for (let row = 0; row < width; row++) {
    const lat = latOfMercatorY(unit(y, row));
    for (let column = 0; column < width; column++)
      heights[row * width + column] = elevation.metresAt(lonOfMercatorX(unit(x, column)), lat);
  }
  return heights;
}

/** The picture has no way to say "unknown", so the last known height is carried on, which shades as flat, not as a cliff. */
function carryOverGaps(heights: Float32Array): void {
  const side = TERRAIN_TILE_PX;
  for (const [lineStep, step] of [
    [side, 1],
    [1, side],
  ] as const) {
    for (let line = 0; line < side; line++) {
      const carry = (to: number, from: number): void => {
        if (Number.isNaN(heights[line * lineStep + to * step]))
          heights[line * lineStep + to * step] = heights[line * lineStep + from * step]!;
      };
      for (let i = 1; i < side; i++) carry(i, i - 1);
      for (let i = side - 2; i >= 0; i--) carry(i, i + 1);
    }
  }
}

/** A PNG for shading relief. Null where nothing is known. */
export async function terrainTile(elevation: Elevation, address: TileAddress): Promise<Uint8Array | null> {
  const heights = heightsOfTile(elevation, address, TERRAIN_TILE_PX);
  if (heights.every(Number.isNaN)) return null;
  carryOverGaps(heights);
  const pixels = Buffer.alloc(heights.length * 3);
  heights.forEach((metres, i) =>
    pixels.writeUIntBE(
      (Math.round((metres + TERRARIUM_OFFSET_M) * STEPS_PER_METRE) * 256) / STEPS_PER_METRE,
      3 * i,
      3,
    ),
  );
  return sharp(pixels, { raw: { width: TERRAIN_TILE_PX, height: TERRAIN_TILE_PX, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

export async function decodeTerrainTile(png: Uint8Array): Promise<Float32Array> {
  const pixels = await sharp(png).raw().toBuffer();
  return new Float32Array(pixels.length / 3).map(
    (_, i) => pixels.readUIntBE(3 * i, 3) / 256 - TERRARIUM_OFFSET_M,
  );
}
