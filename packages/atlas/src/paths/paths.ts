import { Direction, GraphBuilder, lineLengthM, type PathGraph, wayOf } from '@switchback/core';
import type { Elevation } from '../dem';
import { type Extract, type OsmWay, type Run, runsOf } from '../extract';
import { Draper, leavesGround, liftSummits } from './heights';
import { type RouteRelation, routeRelationsOf } from './signed-routes';
import { type Barrier, barrierOf, type MappedWay, mappedWayOf } from './tags';
import { kindOf } from './tags/kind';

export interface SignedRoute extends Omit<RouteRelation, 'wayIds' | 'mainWayIds'> {
  edges: number[];
}

export interface Paths {
  /** Its ways are `MappedWay`s. */
  graph: PathGraph;
  /** By edge, the id of the way that it is a part of. */
  osmIds: Float64Array;
  /** By edge. */
  barriers: Map<number, { barrier: Barrier; atM: number }[]>;
  signedRoutes: SignedRoute[];
  /** The length of the paths and tracks that are open to the public, streets aside. */
  pathKm: number;
}

export const mappedWayAt = ({ graph }: Paths, edge: number): MappedWay => wayOf(graph, edge) as MappedWay;

/** The nodes that occur more than once. Sorting finds them with 8 bytes a node, where a set would take 40. */
function sharedNodesOf(ways: readonly OsmWay[]): Set<number> {
  const ids = new Float64Array(ways.reduce((count, { nodeIds }) => count + nodeIds.length, 0));
  let offset = 0;
  for (const { nodeIds } of ways) {
    ids.set(nodeIds, offset);
    offset += nodeIds.length;
  }
  return new Set(ids.sort().filter((id, i) => id === ids[i - 1]));
}

function* cutRun({ nodeIds, line }: Run, cutsAt: (index: number) => boolean): Generator<Run> {
  for (let first = 0, i = 1; i < line.length; i++) {
    if (i < line.length - 1 && !cutsAt(i)) continue;
    yield { nodeIds: nodeIds.slice(first, i + 1), line: line.slice(first, i + 1) };
    first = i;
  }
}

function pathKmOf(graph: PathGraph): number {
  const lengthM = graph.edgeLengthM.reduce((sumM, edgeM, edge) => {
    const { kind, access } = wayOf(graph, edge);
    const isPath = ['path', 'footway', 'steps', 'track', 'cycleway'].includes(kind);
    return isPath && (access.foot || access.bike) ? sumM + edgeM : sumM;
  }, 0);
  return Math.round(lengthM / 100) / 10;
}

/** Makes the graph of everything that can be walked or ridden, cut into edges wherever ways meet. */
export function buildPaths(extract: Extract, elevation: Elevation): Paths {
  const ways = [...extract.ways.values()].filter(({ tags }) => kindOf(tags));
  const shared = sharedNodesOf(ways);
  const draper = new Draper(extract, elevation, ways);
  const relations = routeRelationsOf(extract);
  const marked = { foot: new Set<number>(), bike: new Set<number>() };
  for (const { travel, wayIds } of relations) for (const id of wayIds) marked[travel].add(id);

  const nodeBarriers = new Map<number, Barrier>();
  for (const { id, tags } of extract.nodes.values()) {
    const barrier = barrierOf(tags);
    if (barrier) nodeBarriers.set(id, barrier);
  }
  const isShut = (id: number | undefined): boolean => nodeBarriers.get(id ?? NaN) === 'shut';

  const distinctWays = new Map<string, MappedWay>();
  const distinct = (way: MappedWay): MappedWay => {
    const key = JSON.stringify(way);
    if (!distinctWays.has(key)) distinctWays.set(key, way);
    return distinctWays.get(key)!;
  };

  const builder = new GraphBuilder();
  const osmIds: number[] = [];
  const barriers: Paths['barriers'] = new Map();
  const signedEdges = new Map<number, number[]>();
  for (const { id, tags, nodeIds } of ways) {
    const way = distinct(mappedWayOf(tags, { foot: marked.foot.has(id), bike: marked.bike.has(id) })!);
    const edges: number[] = [];
    for (const run of runsOf(extract, nodeIds)) {
      // A locked gate closes the segments on either side of it, and leaves the rest of the way open.
      const cutsAt = (i: number): boolean =>
        shared.has(run.nodeIds[i]!) || [i - 1, i + 1].some((j) => isShut(run.nodeIds[j]));
      for (const part of cutRun(run, cutsAt)) {
        const closed = part.nodeIds.some(isShut) && {
          ...way,
          access: { foot: Direction.none, bike: Direction.none },
        };
        if (
          !builder.add({ way: closed ? distinct(closed) : way, line: draper.drape(part, leavesGround(tags)) })
        )
          continue;
        const met = part.nodeIds.flatMap((nodeId, i) => {
          const barrier = nodeBarriers.get(nodeId);
          return barrier ? [{ barrier, atM: lineLengthM(part.line.slice(0, i + 1)) }] : [];
        });
        if (met.length > 0) barriers.set(osmIds.length, met);
        edges.push(osmIds.push(id) - 1);
      }
    }
    if (way.marked.foot || way.marked.bike) signedEdges.set(id, edges);
  }

  const graph = builder.finish();
  liftSummits(graph, extract, elevation);
  return {
    graph,
    osmIds: new Float64Array(osmIds),
    barriers,
    signedRoutes: relations.map(({ wayIds, mainWayIds, ...relation }) => ({
      ...relation,
      edges: mainWayIds.flatMap((id) => signedEdges.get(id) ?? []),
    })),
    pathKm: pathKmOf(graph),
  };
}
