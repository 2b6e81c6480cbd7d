import { bboxCentre, bboxOfLine, routeLengthM, routeLine, type Travel, type WayKind } from '@switchback/core';
import { type MappedWay, mappedWayAt, type Paths } from '../paths';
import { bridgeGaps, mainLineOf } from './assemble';
import type { Candidate, Land, LeftOut } from './candidate';
import { isRealName, nameKey } from './names';
import { forbiddenM, outingOn } from './outing';
import { endOf, lengthWhereM, positionOf, startOf } from './routes';
import { stagesOf } from './stages';
import { Subgraph } from './subgraph';

const TRAIL_KINDS = new Set<WayKind>(['path', 'footway', 'steps', 'track', 'cycleway']);
const LEAST_M = 700;
/** A name that is mostly on tracks is a forest road's, and often an address. */
const MAX_TRACK_SHARE = 0.7;

/** The edges of the open paths that bear each name. */
export function namedPathsOf(paths: Paths): Map<string, number[]> {
  const byName = new Map<string, number[]>();
  for (let edge = 0; edge < paths.graph.edgeWay.length; edge++) {
    const { name, kind, access } = mappedWayAt(paths, edge);
    if (!name || !isRealName(name) || !TRAIL_KINDS.has(kind) || !(access.foot || access.bike)) continue;
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name)!.push(edge);
  }
  return byName;
}

function isForRiding({ access, kind, surface, bikeGrade, hikeGrade, invites, marked }: MappedWay): boolean {
  const isMeantForWalkers = marked.foot || hikeGrade > 0;
  const isSingleTrail =
    kind === 'path' && (marked.bike ? surface !== 'paved' : bikeGrade !== null && invites.bike);
  const isBikeway = kind === 'cycleway' && !invites.foot;
  return access.bike > 0 && (!access.foot || (!isMeantForWalkers && (isBikeway || isSingleTrail)));
}

/** A path is known by its name and the part of the world it is in, which outlast any redrawing of its ways. */
const ID_CELL_DEG = 0.5;

function candidatesOn(
  land: Land,
  piece: Subgraph,
  travel: Travel,
  id: string,
  name: string,
): (Candidate | LeftOut)[] {
  const { paths, gazetteer } = land;
  const { route, isLoop } = mainLineOf(land, travel, piece);
  const stages = stagesOf(land, travel, route);
  return stages.map((stage) => {
    const outing = outingOn(land, travel, { route: stage, isLoop: isLoop && stages.length === 1 });
    if (!outing) return 'noTrailhead';
    if (forbiddenM(land, travel, outing.route) > 0) return 'closed';
    const common = { ...outing, source: 'namedPath', travel } as const;
    if (stages.length === 1) return { ...common, id, name };
    const ends = [startOf(outing.route), endOf(outing.route)].map((end) =>
      gazetteer.nameAt(positionOf(paths.graph, end)),
    );
    if (ends.includes(null) || ends[0] === ends[1]) return 'unnamed';
    return {
      ...common,
      id: `${id}-${nameKey(ends.toSorted().join(' '))}`,
      name: `${name}: ${ends.join(' – ')}`,
    };
  });
}

/** Joins the ways of one name into whole trails, one for each place where the name occurs. */
export function namedCandidates(land: Land, name: string, edges: number[]): (Candidate | LeftOut)[] {
  const { paths } = land;
  const named = new Subgraph(paths.graph, edges);
  if (named.lengthM < LEAST_M) return ['short'];

  const takenCells = new Set<string>();
  return bridgeGaps(land, 'foot', named)
    .pieces()
    .flatMap((piece): (Candidate | LeftOut)[] => {
      const { route } = mainLineOf(land, 'foot', piece);
      const lengthM = routeLengthM(route);
      const shareOf = (test: (way: MappedWay) => boolean): number =>
        lengthWhereM(paths, route, test) / lengthM;
      if (lengthM < LEAST_M) return ['short'];
      if (shareOf(({ kind }) => kind === 'track') > MAX_TRACK_SHARE) return ['link'];

      // A shorter namesake in the same cell goes by its oldest way, whose id survives being split.
      const cell = bboxCentre(bboxOfLine(routeLine(paths.graph, route)))
        .map((degrees = 0) => Math.floor((degrees + 180) / ID_CELL_DEG))
        .join();
      const oldestWay = [...piece.edges]
        .filter((edge) => named.edges.has(edge))
        .reduce((least, edge) => Math.min(least, paths.osmIds[edge]!), Infinity);
      const id = `p${nameKey(`${name} ${cell}${takenCells.has(cell) ? ` ${oldestWay}` : ''}`)}`;
      takenCells.add(cell);

      const rides = shareOf(isForRiding) > 0.5 ? candidatesOn(land, piece, 'bike', id, name) : [];
      return rides.some((ride) => typeof ride !== 'string')
        ? rides
        : candidatesOn(land, piece, 'foot', id, name);
    });
}
