import { type Bbox, latOfMercatorY, lonOfMercatorX, mercatorX, mercatorY } from '@switchback/core';

export type TileAddress = [z: number, x: number, y: number];

/** The tiles of one zoom that a box touches. */
export function* tilesCovering([west, south, east, north]: Bbox, z: number): Generator<TileAddress> {
  const index = (unit: number): number => Math.max(0, Math.min(2 ** z - 1, Math.floor(unit * 2 ** z)));
  for (let x = index(mercatorX(west)); x <= index(mercatorX(east)); x++) {
    for (let y = index(mercatorY(north)); y <= index(mercatorY(south)); y++) yield [z, x, y];
  }
}

export function bboxOfTile([z, x, y]: TileAddress): Bbox {
  const count = 2 ** z;
  return [
    lonOfMercatorX(x / count),
    latOfMercatorY((y + 1) / count),
    lonOfMercatorX((x + 1) / count),
    latOfMercatorY(y / count),
  ];
}
