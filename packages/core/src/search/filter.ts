import { type Bbox, bboxContains, bboxesIntersect, bboxOfLine, decodePolyline, toPosition } from '../geo';
import type { ActivityType, Difficulty, Interest, RouteType, TrailFlag } from '../trail';
import type { TrailSummary } from './summary';

export const TRAIL_SORTS = ['best', 'centre', 'length', 'gain', 'near'] as const;
export type TrailSort = (typeof TRAIL_SORTS)[number];

export interface TrailFilter {
  bbox?: Bbox;
  /** Any of these. */
  activity?: ActivityType[];
  difficulty?: Difficulty[];
  routeType?: RouteType[];
  /** All of these. */
  flags?: TrailFlag[];
  interests?: Interest[];
  minLengthM?: number;
  maxLengthM?: number;
  minGainM?: number;
  maxGainM?: number;
}

/** An unknown value passes only when no bound is set: it may be anything. */
function within(value: number | null, min: number | undefined, max: number | undefined): boolean {
  if (value === null) return !min && max === undefined;
  return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

function anyOf<T>(wanted: readonly T[] | undefined, values: readonly T[]): boolean {
  return !wanted?.length || values.some((value) => wanted.includes(value));
}

/** A long trail's box covers much ground that the trail never visits, so its outline decides. */
function passesThrough(trail: TrailSummary, box: Bbox): boolean {
  if (!bboxesIntersect(trail.bbox, box)) return false;
  if (bboxContains(box, toPosition(trail.trailhead))) return true;
  const outline = decodePolyline(trail.outline);
  return outline.some((end, i) => i > 0 && bboxesIntersect(bboxOfLine([outline[i - 1]!, end]), box));
}

export function matchesFilter(trail: TrailSummary, filter: TrailFilter): boolean {
  return (
    anyOf(filter.activity, trail.activities) &&
    anyOf(filter.difficulty, [trail.difficulty]) &&
    anyOf(filter.routeType, [trail.routeType]) &&
    (filter.flags ?? []).every((flag) => trail.flags[flag]) &&
    (filter.interests ?? []).every((interest) => trail.interests.includes(interest)) &&
    within(trail.lengthM, filter.minLengthM, filter.maxLengthM) &&
    within(trail.gainM, filter.minGainM, filter.maxGainM) &&
    (!filter.bbox || passesThrough(trail, filter.bbox))
  );
}
