import type { Surface } from '../trail';

/** Graph tiles store a kind by its place in this list, so new kinds go at the end. */
export const WAY_KINDS = [
  'path',
  'footway',
  /** Also crossings: footways that belong to a street. */
  'sidewalk',
  'steps',
  'track',
  'cycleway',
  'service',
  /** Also parking aisles. */
  'driveway',
  'lane',
  'street',
  'road',
  'mainRoad',
  'viaFerrata',
] as const;
export type WayKind = (typeof WAY_KINDS)[number];

/** Directions of travel, as bits. Forward is the direction in which an edge is drawn. */
export const Direction = { none: 0, forward: 1, backward: 2, both: 3 } as const;

export type Travel = 'foot' | 'bike';

/** What routing and guidance know about a stretch of path or road. */
export interface Way {
  kind: WayKind;
  name: string | null;
  surface: Surface;
  /** The Swiss hiking scale, 1 (T1) to 6 (T6), or 0 when ungraded. */
  hikeGrade: number;
  /** The single-trail scale, 0 (S0) to 6, or null when ungraded. */
  bikeGrade: number | null;
  /** The `Direction`s open to the public. Private and informal paths have none. */
  access: Record<Travel, number>;
  /** Whether a signed route follows it. */
  marked: Record<Travel, boolean>;
}
