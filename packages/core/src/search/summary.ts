import { type Bbox, bboxOfLine, distancesAlongM, outlineOf, type Position, positionAlong } from '../geo';
import type { TrailFacts } from '../trail';

/** What lets a list draw a trail without its full line. */
export interface TrailSketch {
  bbox: Bbox;
  /** The simplified line, for `decodePolyline`. */
  outline: string;
  /** Heights in metres at even steps along the trail. Empty when they are unknown. */
  profile: number[];
}

type ListedFact =
  | 'name'
  | 'areaName'
  | 'lengthM'
  | 'gainM'
  | 'estimatedSec'
  | 'difficulty'
  | 'routeType'
  | 'activities'
  | 'flags'
  | 'trailhead'
  | 'source'
  | 'interests'
  | 'appeal';

/** A trail as search finds it and a list shows it. */
export interface TrailSummary extends Pick<TrailFacts, ListedFact>, TrailSketch {
  id: string;
  /** Null until someone has rated it. */
  ratingAvg: number | null;
  ratingCount: number;
}

const PROFILE_STEPS = 24;

export function sketchOf(line: readonly Position[]): TrailSketch {
  const alongM = distancesAlongM(line);
  const lengthM = alongM.at(-1) ?? 0;
  const heights = Array.from(
    { length: PROFILE_STEPS + 1 },
    (_, step) => positionAlong(line, alongM, (lengthM * step) / PROFILE_STEPS)[2],
  );
  return {
    bbox: bboxOfLine(line),
    outline: outlineOf(line, lengthM),
    profile: heights.every((ele) => ele !== undefined) ? heights.map(Math.round) : [],
  };
}
