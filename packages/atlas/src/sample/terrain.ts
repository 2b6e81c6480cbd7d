import FlatQueue from 'flatqueue';
import { createNoise2D } from 'simplex-noise';
import {
  CELL_COUNT,
  CELL_HEIGHT_M,
  CELL_WIDTH_M,
  columnOf,
  GRID,
  metresApart,
  NEIGHBOURS,
  pickSpread,
  rowOf,
} from './grid';

const SEED = 11;
const RELIEF_M = 1750;
const LAKE_COUNT = 5;
const LAKE_RADIUS_M = 230;
const EROSION_ROUNDS = 6;

export interface Terrain {
  /** Metres. Zero or less is sea. */
  heights: Float32Array;
  /** For each cell of land, the cell that its water runs to, and how many cells drain through it. */
  downstream: Int32Array;
  flow: Float32Array;
  lakes: number[];
  /** Positive inside a lake. */
  lakeDepth: Float32Array;
  /** Smooth noise from -1 to 1, with features about `sizeM` across. */
  noise: (cell: number, sizeM: number) => number;
}

function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function slopeAt(heights: Float32Array, cell: number): number {
  const east = (heights[cell + 1]! - heights[cell - 1]!) / (2 * CELL_WIDTH_M);
  const south = (heights[cell + GRID.width]! - heights[cell - GRID.width]!) / (2 * CELL_HEIGHT_M);
  return Math.hypot(east, south);
}

function raiseLand(noise: Terrain['noise']): Float32Array {
  return Float32Array.from({ length: CELL_COUNT }, (_, cell) => {
    const fromCentre = Math.hypot((2 * columnOf(cell)) / GRID.width - 1, (2 * rowOf(cell)) / GRID.height - 1);
    const inland =
      0.76 - fromCentre + 0.13 * noise(cell, 5200) + 0.055 * noise(cell, 1900) + 0.016 * noise(cell, 600);
    if (inland <= 0) return inland * 100;
    let ridges = 0;
    for (let sizeM = 4600, weight = 0.5; sizeM > 200; sizeM /= 2.1, weight *= 0.45)
      ridges += weight * (1 - Math.abs(noise(cell, sizeM))) ** 2;
    return inland * 100 + RELIEF_M * inland ** 1.35 * (0.55 + 1.2 * ridges);
  });
}

/** Floods the land from the sea upward, which gives every cell a way down and fills the hollows. */
function drain(heights: Float32Array): Pick<Terrain, 'downstream' | 'flow'> {
  const downstream = new Int32Array(CELL_COUNT).fill(-1);
  const queue = new FlatQueue<number>();
  const order: number[] = [];
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    if (heights[cell]! <= 0 && NEIGHBOURS.some((step) => (heights[cell + step] ?? 0) > 0))
      queue.push(cell, 0);
  }
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    for (const step of NEIGHBOURS) {
      const next = cell + step;
      if (!(heights[next]! > 0) || downstream[next]! >= 0) continue;
      downstream[next] = cell;
      heights[next] = Math.max(heights[next]!, heights[cell]! + 0.3);
      queue.push(next, heights[next]);
      order.push(next);
    }
  }
  const flow = new Float32Array(CELL_COUNT).fill(1);
  for (const cell of order.reverse()) flow[downstream[cell]!]! += flow[cell]!;
  return { downstream, flow };
}

/** Streams cut into the ground, and the slopes beside them slump after. */
function erode(heights: Float32Array): void {
  const { flow } = drain(heights);
  const cut = heights.map((height, cell) =>
    height > 0 ? height - Math.min(0.07 * height, 0.55 * Math.sqrt(flow[cell]!), 24) : height,
  );
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    if (heights[cell]! <= 0) continue;
    const around = NEIGHBOURS.reduce((sum, step) => sum + cut[cell + step]!, 0) / NEIGHBOURS.length;
    heights[cell] = Math.max(0.1, 0.4 * cut[cell]! + 0.6 * around);
  }
}

function carveLakes(heights: Float32Array, lakes: number[], noise: Terrain['noise']): Float32Array {
  const lakeDepth = new Float32Array(CELL_COUNT).fill(-1);
  for (const lake of lakes) {
    const level = heights[lake]!;
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      const reach = metresApart(cell, lake) / LAKE_RADIUS_M;
      if (reach > 4 || heights[cell]! <= 0) continue;
      const depth = 1 - reach + 0.4 * noise(cell, 520);
      lakeDepth[cell] = Math.max(lakeDepth[cell]!, depth);
      const bank = Math.min(1, Math.max(0, -depth / 2));
      heights[cell] = level + (heights[cell]! - level) * bank * bank * (3 - 2 * bank);
    }
  }
  return lakeDepth;
}

export function makeTerrain(): Terrain {
  const simplex = createNoise2D(seededRandom(SEED));
  const noise = (cell: number, sizeM: number): number =>
    simplex((columnOf(cell) * CELL_WIDTH_M) / sizeM + sizeM, (rowOf(cell) * CELL_HEIGHT_M) / sizeM);
  const heights = raiseLand(noise);
  for (let round = 0; round < EROSION_ROUNDS; round++) erode(heights);
  const { flow } = drain(heights);
  const lakes = pickSpread(LAKE_COUNT, 2600, (cell) =>
    heights[cell]! > 130 && flow[cell]! > 400 ? heights[cell]! / 5000 - slopeAt(heights, cell) : -Infinity,
  );
  const lakeDepth = carveLakes(heights, lakes, noise);
  return { heights, lakes, lakeDepth, noise, ...drain(heights.slice()) };
}
