import { bboxOfLine, distanceM, padBbox, type Position } from '../geo';
import type { Junction } from '../trail';
import { buildGraph, type PathEdge } from './builder';
import { type PathGraph, wayOf } from './graph';
import { junctionsOf } from './junctions';
import { mergeOverlaps } from './overlap';
import { type Profile, withAlpineGround } from './profiles';
import { Router, SNAP_RADIUS_M } from './router';
import { routeLengthM, routeLine, type Stretch, stretchLengthM } from './stretch';
import { decodeGraphTile } from './tile-format';
import { type GraphTileId, graphTileKey, graphTilesIn } from './tile-grid';
import type { Way } from './way';

/** Gives a tile as each region holds it, the preferred region first. None where nothing is mapped. */
export type GraphTileSource = (tile: GraphTileId) => Promise<Uint8Array[]>;

export const MAX_LEG_M = 100_000;

export const NO_WAY_REASONS = {
  noMap: 'There is no map of the paths here.',
  noPathAtStart: 'There is no usable path near the start.',
  noPathAtEnd: 'There is no usable path near the end.',
  tooDifficult: 'The only way crosses ground that is too difficult for this activity.',
  notConnected: 'No open path joins these two points.',
  tooFar: 'These points are too far apart. Add a point between them.',
} as const;
export type NoWayReason = keyof typeof NO_WAY_REASONS;

export interface Leg {
  /** Empty when both ends snap to the same point. */
  line: Position[];
  lengthM: number;
  junctions: Junction[];
  /** The ways followed, in order. */
  ways: { way: Way; lengthM: number }[];
}

export type LegResult = { found: true; leg: Leg } | { found: false; reason: NoWayReason };

/** The land around a leg that is loaded: first the narrow margin, and the wider only when that holds no way. */
const MARGINS = [
  { leastM: 3000, share: 0.3 },
  { leastM: 12_000, share: 0.6 },
];
const KEPT_TILES = 128;
/** How much further than the nearest path an end may move to reach one that joins the other end. */
const REJOIN_M = 100;

function connect(router: Router, from: Position, to: Position): Stretch[] | NoWayReason {
  const start = router.snap(from);
  if (!start) return 'noPathAtStart';
  const end = router.snap(to);
  if (!end) return 'noPathAtEnd';
  // The nearest paths may belong to separate networks, while one a little further off joins both ends.
  const pairs = [
    { start, end: router.snapJoinedTo(start, to, Math.min(SNAP_RADIUS_M, end.offsetM + REJOIN_M)) },
    { start: router.snapJoinedTo(end, from, Math.min(SNAP_RADIUS_M, start.offsetM + REJOIN_M)), end },
  ]
    .flatMap((pair) => (pair.start && pair.end ? [{ start: pair.start, end: pair.end }] : []))
    .sort((a, b) => a.start.offsetM + a.end.offsetM - b.start.offsetM - b.end.offsetM);
  return (pairs[0] && router.route(pairs[0].start, pairs[0].end)?.stretches) ?? 'notConnected';
}

function legOf(graph: PathGraph, route: Stretch[]): Leg {
  return {
    line: routeLine(graph, route),
    lengthM: routeLengthM(route),
    junctions: junctionsOf(graph, route),
    ways: route.map((stretch) => ({ way: wayOf(graph, stretch.edge), lengthM: stretchLengthM(stretch) })),
  };
}

/** Plans legs anywhere, loading graph tiles as they are needed. Make a new one when the regions change. */
export class RoutePlanner {
  private tiles = new Map<number, PathEdge[]>();
  private graph = buildGraph([]);
  private routers = new WeakMap<Profile, Router>();

  constructor(private readonly source: GraphTileSource) {}

  async plan(from: Position, to: Position, profile: Profile): Promise<LegResult> {
    const apartM = distanceM(from, to);
    if (apartM > MAX_LEG_M) return { found: false, reason: 'tooFar' };
    for (const { leastM, share } of MARGINS) {
      const needed = graphTilesIn(padBbox(bboxOfLine([from, to]), Math.max(leastM, share * apartM)));
      const router = await this.routerOver(needed, profile);
      if (needed.every((tile) => this.tiles.get(graphTileKey(tile))?.length === 0)) {
        return { found: false, reason: 'noMap' };
      }
      const route = connect(router, from, to);
      if (typeof route !== 'string') return { found: true, leg: legOf(router.graph, route) };
      if (route === 'notConnected' && leastM !== MARGINS.at(-1)!.leastM) continue;
      const alpineRoute = connect(new Router(router.graph, withAlpineGround(profile)), from, to);
      return { found: false, reason: typeof alpineRoute === 'string' ? route : 'tooDifficult' };
    }
    return { found: false, reason: 'notConnected' };
  }

  private async routerOver(needed: GraphTileId[], profile: Profile): Promise<Router> {
    if (needed.some((tile) => !this.tiles.has(graphTileKey(tile)))) {
      const loaded = await Promise.all(
        needed.map(async (tile) => {
          const key = graphTileKey(tile);
          return [
            key,
            this.tiles.get(key) ?? mergeOverlaps((await this.source(tile)).map(decodeGraphTile)),
          ] as const;
        }),
      );
      this.tiles = new Map(this.tiles.size > KEPT_TILES ? loaded : [...this.tiles, ...loaded]);
      this.graph = buildGraph([...this.tiles.values()].flat());
      this.routers = new WeakMap();
    }
    if (!this.routers.has(profile)) this.routers.set(profile, new Router(this.graph, profile));
    return this.routers.get(profile)!;
  }
}
