import { endpoints } from '@switchback/api';
import type { Database } from '../../database';
import type { Router } from '../../http';
import { searchPlaces } from './queries';

export function placeRoutes(router: Router, db: Database): void {
  router.json(endpoints.searchPlaces, async ({ query }) => {
    const places = await searchPlaces(db, query.q, query.near);
    return { items: places.slice(0, query.limit), nextCursor: null };
  });
}
