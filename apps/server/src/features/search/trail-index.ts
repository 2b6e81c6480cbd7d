import type { Page, TrailQuery } from '@switchback/api';
import {
  compareRanks,
  type SearchableTrail,
  searchableTrail,
  searchTrails,
  type TrailSummary,
} from '@switchback/core';
import { readCursor, toPage } from '../../http';

/** The listed trails, held in memory so that a search never waits for the database. */
export class TrailIndex {
  readonly #trails = new Map<string, SearchableTrail>();

  set(id: string, trail: TrailSummary | null): void {
    if (trail) this.#trails.set(id, searchableTrail(trail));
    else this.#trails.delete(id);
  }

  search(query: TrailQuery): Page<TrailSummary> & { total: number } {
    const after = readCursor(query.cursor);
    const matches = searchTrails(this.#trails.values(), query);
    const rest = after ? matches.filter(({ rank }) => compareRanks(rank, after) > 0) : matches;
    const { items, nextCursor } = toPage(rest, query.limit, ({ rank }) => rank);
    return { total: matches.length, items: items.map(({ trail }) => trail), nextCursor };
  }
}
