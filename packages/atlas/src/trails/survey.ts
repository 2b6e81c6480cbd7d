import {
  type Ground,
  isMountainous,
  type Position,
  type Relief,
  reliefOf,
  routeLengthM,
  routeLine,
  type Stretch,
  stretchLengthM,
  type Surface,
  SURFACES,
} from '@switchback/core';
import { type Barrier, type MappedWay, mappedWayAt, type Paths } from '../paths';
import { lengthWhereM } from './routes';

/** What is under a route, gathered once for all the rules that judge it. */
export interface Survey {
  line: Position[];
  lengthM: number;
  relief: Relief | null;
  ground: Ground;
  ways: MappedWay[];
  barriers: Set<Barrier>;
  /** The share of the length on ways of some sort. */
  shareOf: (test: (way: MappedWay) => boolean) => number;
}

/** A shorter ungraded run is a link between graded paths, and too short for a terrain model to judge. */
const LEAST_UNGRADED_M = 150;

function isUngradedPath({ kind, hikeGrade, surface }: MappedWay): boolean {
  return hikeGrade === 0 && (kind === 'path' || kind === 'footway') && surface !== 'paved';
}

function ungradedRuns(paths: Paths, route: readonly Stretch[]): Stretch[][] {
  const runs: Stretch[][] = [[]];
  for (const stretch of route) {
    if (isUngradedPath(mappedWayAt(paths, stretch.edge))) runs.at(-1)!.push(stretch);
    else runs.push([]);
  }
  return runs.filter((run) => routeLengthM(run) >= LEAST_UNGRADED_M);
}

export function surveyOf(paths: Paths, route: readonly Stretch[]): Survey {
  const line = routeLine(paths.graph, route);
  const lengthM = routeLengthM(route);
  const relief = reliefOf(line);
  const ways = [...new Set(route.map(({ edge }) => mappedWayAt(paths, edge)))];
  const ungraded = ungradedRuns(paths, route).map((run) => reliefOf(routeLine(paths.graph, run)));
  return {
    line,
    lengthM,
    relief,
    ways,
    ground: {
      hikeGrade: Math.max(...ways.map((way) => way.hikeGrade)),
      bikeGrade: Math.max(...ways.map((way) => way.bikeGrade ?? 0)),
      viaFerrata: ways.some(({ kind }) => kind === 'viaFerrata'),
      // Without heights, nothing says that an ungraded path is not a mountain path.
      ungradedMountainPath: ungraded.length > 0 && (relief === null || isMountainous(relief)),
      ungradedSteepness: Math.max(0, ...ungraded.map((run) => run?.steepestGrade ?? 0)),
    },
    barriers: new Set(
      route.flatMap((stretch) => {
        const isWhole = stretchLengthM(stretch) === paths.graph.edgeLengthM[stretch.edge];
        const passed = (paths.barriers.get(stretch.edge) ?? []).filter(
          ({ atM }) => isWhole || (atM - stretch.fromM) * (stretch.toM - atM) >= 0,
        );
        return passed.map(({ barrier }) => barrier);
      }),
    ),
    shareOf: (test) => lengthWhereM(paths, route, test) / lengthM,
  };
}

/** Shares in whole thousandths, with the rounding given to the largest so that they add up to 1. */
export function surfacesOf({ shareOf }: Survey): Record<Surface, number> {
  const parts = SURFACES.map((surface) => Math.round(1000 * shareOf((way) => way.surface === surface)));
  parts[parts.indexOf(Math.max(...parts))]! += 1000 - parts.reduce((sum, part) => sum + part);
  return Object.fromEntries(SURFACES.map((surface, i) => [surface, parts[i]! / 1000])) as Record<
    Surface,
    number
  >;
}
