import { distanceM, foldText, type Position, PROFILES, Router } from '@switchback/core';
import type { Paths, SignedRoute } from '../paths';
import type { Gazetteer } from '../places';
import type { RegionTrail } from '../region/manifest';
import { type Candidate, type Land, LEFT_OUT, type LeftOut } from './candidate';
import { Coverage } from './duplicates';
import { trailOf } from './facts';
import { generatedCandidates, goalsOf } from './generated';
import { namedCandidates, namedPathsOf } from './named';
import { namesFrom, partsOf } from './names';
import { isStreet } from './routes';
import { signedCandidates } from './signed';
import { Starts } from './starts';
import { type Survey, surveyOf } from './survey';

export interface TrailSources {
  paths: Paths;
  gazetteer: Gazetteer;
  onProgress?: (done: number, total: number) => void;
}

export interface Catalog {
  trails: RegionTrail[];
  /** How many candidates were left out, by the reason in plain words. */
  leftOut: Record<string, number>;
}

const LEAST_OUTING_M = 1000;
/** Length plus ten times the climb. */
const LONGEST_OUTING_M = { foot: 42_000, bike: 150_000 };
const MAX_STREET_SHARE = 0.5;
const MAX_BUSY_ROAD_SHARE = { foot: 0.2, bike: 0.4 };
/** Trails of one name that start this near each other need telling apart. */
const NAMESAKE_M = 15_000;

function faultOf({ travel }: Candidate, { lengthM, relief, shareOf }: Survey): LeftOut | null {
  if (lengthM < LEAST_OUTING_M) return 'short';
  if (lengthM + 10 * (relief?.gainM ?? 0) > LONGEST_OUTING_M[travel]) return 'long';
  const isBusy = shareOf(({ kind }) => kind === 'road' || kind === 'mainRoad') > MAX_BUSY_ROAD_SHARE[travel];
  return isBusy || (travel === 'foot' && shareOf(isStreet) > MAX_STREET_SHARE) ? 'streets' : null;
}

/** Of two routes over the same ground the first is kept, so whole routes with names of their own come first. */
function byStanding(a: SignedRoute, b: SignedRoute): number {
  const rank = ({ tags, presentShare }: SignedRoute): number =>
    (presentShare < 1 ? 4 : 0) + (tags.name === undefined ? 2 : partsOf(tags.name).length > 1 ? 1 : 0);
  return rank(a) - rank(b) || Number(a.id.slice(1)) - Number(b.id.slice(1));
}

/** Makes a region's trails from its signed routes, its named paths and the landmarks that paths lead to. */
export function buildTrails({ paths, gazetteer, onProgress }: TrailSources): Catalog {
  const routers = {
    foot: new Router(paths.graph, PROFILES.hike),
    bike: new Router(paths.graph, PROFILES.mountainBike),
  };
  const land: Land = {
    paths,
    gazetteer,
    routers,
    starts: new Starts(paths, routers.foot, gazetteer.trailheads),
  };
  const steps = [
    ...paths.signedRoutes.toSorted(byStanding).map((signed) => () => signedCandidates(land, signed)),
    ...[...namedPathsOf(paths)].map(
      ([name, edges]) =>
        () =>
          namedCandidates(land, name, edges),
    ),
    ...goalsOf([...gazetteer.landmarks.values()]).map((goal) => () => generatedCandidates(land, goal)),
  ];

  const trails = new Map<string, RegionTrail>();
  const coverage = { foot: new Coverage(), bike: new Coverage() };
  const startsByName = new Map<string, Position[]>();
  const isTaken = (name: string, start: Position): boolean =>
    startsByName.get(foldText(name))?.some((other) => distanceM(start, other) < NAMESAKE_M) ?? false;

  const admit = (candidate: Candidate): LeftOut | null => {
    const { id, route, travel } = candidate;
    const survey = surveyOf(paths, route);
    const fault = faultOf(candidate, survey);
    if (fault) return fault;
    if (trails.has(id) || coverage[travel].repeats(route, candidate.name)) return 'duplicate';
    const start = survey.line[0]!;
    const names = candidate.goal
      ? [candidate.name]
      : namesFrom(candidate, gazetteer.nameAt(start), gazetteer.nameAt(survey.line.at(-1)!));
    const name = names.find((each) => !isTaken(each, start));
    if (name === undefined) return 'duplicate';
    startsByName.set(foldText(name), [...(startsByName.get(foldText(name)) ?? []), start]);
    coverage[travel].add(route, candidate.name);
    trails.set(id, trailOf(land, { ...candidate, name }, survey));
    return null;
  };

  const leftOut: Record<string, number> = {};
  steps.forEach((step, i) => {
    for (const candidate of step()) {
      const reason = typeof candidate === 'string' ? candidate : admit(candidate);
      if (reason) leftOut[LEFT_OUT[reason]] = (leftOut[LEFT_OUT[reason]] ?? 0) + 1;
    }
    onProgress?.(i + 1, steps.length);
  });
  return { trails: [...trails.values()], leftOut };
}
