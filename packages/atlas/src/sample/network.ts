import FlatQueue from 'flatqueue';
import { CELL_COUNT, GRID, metresApart, NEIGHBOURS } from './grid';
import type { Terrain } from './terrain';

/** A stretch of road or path from one junction to the next. */
export interface Stretch<Kind> {
  cells: number[];
  kind: Kind;
}

/** Knight's moves let a line climb at a slant. */
const STEPS = [
  ...NEIGHBOURS,
  ...[1, -1].flatMap((a) => [2, -2].flatMap((b) => [a * GRID.width + b, b * GRID.width + a])),
];
const MIDDLE = GRID.width * 10 + 10;
const STEP_M = STEPS.map((step) => metresApart(MIDDLE, MIDDLE + step));

/** Following what is already built costs this share of breaking new ground. */
const REUSE = 0.55;
/** Running right beside it costs extra, so that lines meet in clean junctions. */
const CROWDING = 2.5;

/** Lays out roads and paths as their builders would: by the easiest gradient, and sharing what exists. */
export class Network<Kind> {
  readonly #terrain: Terrain;
  readonly #roughness: Float32Array;
  readonly #links = new Map<number, Map<number, Kind>>();
  readonly #crowded = new Uint8Array(CELL_COUNT);
  readonly #ends = new Set<number>();

  constructor(terrain: Terrain) {
    this.#terrain = terrain;
    this.#roughness = terrain.heights.map((height, cell) =>
      height > 0 ? 1.35 + 0.3 * terrain.noise(cell, 330) : 0,
    );
  }

  /** Joins two cells, keeping near `easyGradient` where the ground allows, and returns the cells on the way. */
  connect(from: number, to: number, kind: Kind, easyGradient: number): number[] {
    const cells = this.#cheapest(from, to, easyGradient);
    for (const [i, cell] of cells.entries()) {
      for (const step of [0, ...NEIGHBOURS]) this.#crowded[cell + step] = 1;
      const links = this.#links.get(cell) ?? new Map<number, Kind>();
      this.#links.set(cell, links);
      for (const next of [cells[i - 1], cells[i + 1]])
        if (next !== undefined && !links.has(next)) links.set(next, kind);
    }
    this.#ends.add(from).add(to);
    return cells;
  }

  #cheapest(from: number, to: number, easyGradient: number): number[] {
    const { heights, lakeDepth } = this.#terrain;
    const costs = new Float64Array(CELL_COUNT).fill(Infinity);
    const before = new Int32Array(CELL_COUNT).fill(-1);
    const settled = new Uint8Array(CELL_COUNT);
    const queue = new FlatQueue<number>();
    costs[from] = 0;
    for (let cell: number | undefined = from; cell !== undefined && cell !== to; cell = queue.pop()) {
      if (settled[cell]) continue;
      settled[cell] = 1;
      const links = this.#crowded[cell] ? this.#links.get(cell) : undefined;
      for (let i = 0; i < STEPS.length; i++) {
        const next = cell + STEPS[i]!;
        if (!(heights[next]! > 2) || lakeDepth[next]! > -0.1) continue;
        const steepness = Math.abs(heights[next]! - heights[cell]!) / STEP_M[i]! / easyGradient;
        const ground = links?.has(next) ? REUSE : this.#crowded[next] ? CROWDING : 1;
        const cost = costs[cell]! + STEP_M[i]! * ground * (this.#roughness[next]! + steepness * steepness);
        if (cost >= costs[next]!) continue;
        costs[next] = cost;
        before[next] = cell;
        queue.push(next, cost + metresApart(next, to));
      }
    }
    const cells = [to];
    while (before[cells.at(-1)!]! >= 0) cells.push(before[cells.at(-1)!]!);
    return cells.reverse();
  }

  stretches(): Stretch<Kind>[] {
    const isJunction = (cell: number): boolean => this.#ends.has(cell) || this.#links.get(cell)!.size !== 2;
    const stretches: Stretch<Kind>[] = [];
    for (const [start, links] of this.#links) {
      if (!isJunction(start)) continue;
      for (const [second, kind] of links) {
        const cells = [start, second];
        while (!isJunction(cells.at(-1)!))
          cells.push([...this.#links.get(cells.at(-1)!)!.keys()].find((cell) => cell !== cells.at(-2))!);
        // Each is met from both its ends.
        if ((start - cells.at(-1)! || second - cells.at(-2)!) < 0) stretches.push({ cells, kind });
      }
    }
    return stretches;
  }
}
