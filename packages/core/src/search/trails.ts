import { bboxCentre, distanceM, type Position, toPosition } from '../geo';
import { matchesFilter, type TrailFilter, type TrailSort } from './filter';
import type { TrailSummary } from './summary';
import { containsWords, foldText } from './text';

export interface TrailSearch extends TrailFilter {
  q?: string;
  /** `centre` needs `bbox`, and `near` needs `near`. */
  sort: TrailSort;
  near?: Position;
}

export interface SearchableTrail {
  trail: TrailSummary;
  words: string;
}

/** Where a trail stands in the results: a whole number for the sort, and its id to break ties. */
export type TrailRank = [order: number, id: string];

export function searchableTrail(trail: TrailSummary): SearchableTrail {
  return { trail, words: foldText(`${trail.name} ${trail.areaName}`) };
}

/** A trail's appeal counts as much as this many ratings, so that one rating does not decide its place. */
const APPEAL_WEIGHT = 5;

function quality({ appeal, ratingAvg, ratingCount }: TrailSummary): number {
  return (
    (appeal * APPEAL_WEIGHT + (((ratingAvg ?? 1) - 1) / 4) * ratingCount) / (APPEAL_WEIGHT + ratingCount)
  );
}

function orderOf(trail: TrailSummary, { sort, bbox, near }: TrailSearch): number {
  switch (sort) {
    case 'best':
      return (1 - quality(trail)) * 1e6;
    case 'length':
      return trail.lengthM;
    case 'gain':
      return trail.gainM ?? Number.MAX_SAFE_INTEGER;
    case 'centre':
      return distanceM(bboxCentre(bbox!), toPosition(trail.trailhead));
    case 'near':
      return distanceM(near!, toPosition(trail.trailhead));
  }
}

export function compareRanks(a: TrailRank, b: TrailRank): number {
  return a[0] - b[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);
}

/** Every trail that matches, in order. */
export function searchTrails(
  trails: Iterable<SearchableTrail>,
  search: TrailSearch,
): { trail: TrailSummary; rank: TrailRank }[] {
  const wanted = foldText(search.q ?? '');
  const matches: { trail: TrailSummary; rank: TrailRank }[] = [];
  for (const { trail, words } of trails) {
    if (containsWords(words, wanted) && matchesFilter(trail, search))
      matches.push({ trail, rank: [Math.round(orderOf(trail, search)), trail.id] });
  }
  return matches.sort((a, b) => compareRanks(a.rank, b.rank));
}
