import { METRES_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '@switchback/core';

/** The island lies in the open North Atlantic, in the middle of this one-degree elevation tile. */
export const TILE = { name: 'N44W036', west: -36, north: 45, side: 3601 };

/** The part of the tile that the island is made on: one cell for each of the tile's samples. */
export const GRID = { width: 880, height: 520, left: 1360, top: 1540 };
export const CELL_COUNT = GRID.width * GRID.height;

const CELL_DEG = 1 / (TILE.side - 1);
export const CELL_HEIGHT_M = CELL_DEG * METRES_PER_DEGREE;
export const CELL_WIDTH_M = CELL_HEIGHT_M * Math.cos((TILE.north - 0.5) * RADIANS_PER_DEGREE);

export const columnOf = (cell: number): number => cell % GRID.width;
export const rowOf = (cell: number): number => Math.floor(cell / GRID.width);

export function positionAt(column: number, row: number): Position {
  return [TILE.west + (GRID.left + column) * CELL_DEG, TILE.north - (GRID.top + row) * CELL_DEG];
}

export const positionOf = (cell: number): Position => positionAt(columnOf(cell), rowOf(cell));

export function metresApart(a: number, b: number): number {
  return Math.hypot((columnOf(a) - columnOf(b)) * CELL_WIDTH_M, (rowOf(a) - rowOf(b)) * CELL_HEIGHT_M);
}

/** Add one to a cell to get a neighbour. The sea keeps the land away from the grid's edges. */
export const NEIGHBOURS = [-1, 0, 1]
  .flatMap((row) => [-1, 0, 1].map((column) => row * GRID.width + column))
  .filter(Boolean);

/** The best-scoring cells, each at least `apartM` from the others and from `taken`. A score of -Infinity rules a cell out. */
export function pickSpread(
  count: number,
  apartM: number,
  score: (cell: number) => number,
  taken: number[] = [],
): number[] {
  const scores = Float32Array.from({ length: CELL_COUNT }, (_, cell) => score(cell));
  const cells: number[] = [];
  for (let cell = 0; cell < CELL_COUNT; cell++) if (scores[cell]! > -Infinity) cells.push(cell);
  const picked: number[] = [];
  for (const cell of cells.sort((a, b) => scores[b]! - scores[a]!)) {
    if (picked.length === count) break;
    const clear = (other: number): boolean => metresApart(cell, other) >= apartM;
    if (picked.every(clear) && taken.every(clear)) picked.push(cell);
  }
  return picked;
}
