import type { Page, TrailQuery } from '@switchback/api';
import {
  bboxCentre,
  containsWords,
  distanceM,
  foldText,
  matchesFilter,
  toPosition,
  type TrailSummary,
} from '@switchback/core';
import { type PagePosition, readCursor, toPage } from '../../http';

/** A trail's appeal counts as much as this many ratings, so that one rating does not decide its place. */
const APPEAL_WEIGHT = 5;
/** Stands for an unknown gain, which sorts after every known one. */
const LAST = Number.MAX_SAFE_INTEGER;

function quality({ appeal, ratingAvg, ratingCount }: TrailSummary): number {
  return (
    (appeal * APPEAL_WEIGHT + (((ratingAvg ?? 1) - 1) / 4) * ratingCount) / (APPEAL_WEIGHT + ratingCount)
  );
}

/** Lower comes first. */
function rankOf(trail: TrailSummary, { sort, bbox, near }: TrailQuery): number {
  switch (sort) {
    case 'best':
      return -quality(trail) * 1e6;
    case 'length':
      return trail.lengthM;
    case 'gain':
      return trail.gainM ?? LAST;
    case 'centre':
      return distanceM(bboxCentre(bbox!), toPosition(trail.trailhead));
    case 'near':
      return distanceM(near!, toPosition(trail.trailhead));
  }
}

const compare = (a: PagePosition, b: PagePosition): number =>
  a[0] - b[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);

/** The listed trails, held in memory so that a search never waits for the database. */
export class TrailIndex {
  readonly #entries = new Map<string, { trail: TrailSummary; words: string }>();

  set(id: string, trail: TrailSummary | null): void {
    if (trail) this.#entries.set(id, { trail, words: foldText(`${trail.name} ${trail.areaName}`) });
    else this.#entries.delete(id);
  }

  search(query: TrailQuery): Page<TrailSummary> & { total: number } {
    const after = readCursor(query.cursor);
    const wanted = foldText(query.q ?? '');
    const positionOf = (trail: TrailSummary): PagePosition => [Math.round(rankOf(trail, query)), trail.id];
    const matches: { trail: TrailSummary; position: PagePosition }[] = [];
    for (const { trail, words } of this.#entries.values()) {
      if (containsWords(words, wanted) && matchesFilter(trail, query))
        matches.push({ trail, position: positionOf(trail) });
    }
    const next = matches
      .filter(({ position }) => !after || compare(position, after) > 0)
      .sort((a, b) => compare(a.position, b.position))
      .slice(0, query.limit + 1);
    return {
      total: matches.length,
      ...toPage(
        next.map(({ trail }) => trail),
        query.limit,
        positionOf,
      ),
    };
  }
}
