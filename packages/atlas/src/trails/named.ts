import { routeLengthM, type Travel, type WayKind } from '@switchback/core';
import { type MappedWay, mappedWayAt, type Paths } from '../paths';
import { bridgeGaps, mainLineOf } from './assemble';
import type { Candidate, Land, LeftOut } from './candidate';
import { nameKey } from './names';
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
    if (!name || !TRAIL_KINDS.has(kind) || !(access.foot || access.bike)) continue;
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name)!.push(edge);
  }
  return byName;
}

function isForRiding({ access, kind, bikeGrade, hikeGrade, invitesBikes, marked }: MappedWay): boolean {
  const isSingleTrail = bikeGrade !== null && hikeGrade === 0 && invitesBikes && !marked.foot;
  return access.bike > 0 && (!access.foot || kind === 'cycleway' || isSingleTrail);
}

/** Joins the ways of one name into whole trails, one for each place where the name occurs. */
export function namedCandidates(land: Land, name: string, edges: number[]): (Candidate | LeftOut)[] {
  const { paths, gazetteer } = land;
  const named = new Subgraph(paths.graph, edges);
  if (named.lengthM < LEAST_M) return ['short'];

  return bridgeGaps(land, 'foot', named)
    .pieces()
    .flatMap((piece): (Candidate | LeftOut)[] => {
      const onFoot = mainLineOf(land, 'foot', piece);
      const lengthM = routeLengthM(onFoot.route);
      const shareOf = (test: (way: MappedWay) => boolean): number =>
        lengthWhereM(paths, onFoot.route, test) / lengthM;
      if (lengthM < LEAST_M) return ['short'];
      if (shareOf(({ kind }) => kind === 'track') > MAX_TRACK_SHARE) return ['link'];
      const travel: Travel = shareOf(isForRiding) > 0.5 ? 'bike' : 'foot';
      const { route, isLoop } = travel === 'foot' ? onFoot : mainLineOf(land, travel, piece);

      // Splitting a way leaves its id on one part and gives the others higher ones, so the lowest id lasts.
      const ownEdges = [...piece.edges].filter((edge) => named.edges.has(edge));
      const id = `w${ownEdges.reduce((least, edge) => Math.min(least, paths.osmIds[edge]!), Infinity)}`;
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
    });
}
