import { byId, type Page } from '@switchback/api';
import { z } from 'zod';
import { Refusal } from './refusals';

/** Where an item stands in its list: what the list is sorted by, and the id that breaks ties. */
const position = z.tuple([z.int(), byId.shape.id]);
export type PagePosition = z.infer<typeof position>;

/** Makes a page from up to `limit + 1` items. The one too many only shows that there is a next page. */
export function toPage<Item>(
  items: Item[],
  limit: number,
  positionOf: (item: Item) => PagePosition,
): Page<Item> {
  if (items.length <= limit) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(positionOf(items[limit - 1]!))).toString('base64url');
  return { items: items.slice(0, limit), nextCursor };
}

/** The position of the last item of the page before, as `toPage` wrote it. */
export function readCursor(cursor: string | undefined): PagePosition | null {
  if (!cursor) return null;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'cursor: Pass the nextCursor of the page before, unchanged.');
  }
}
