import { foldText, type Place, type Position, rankPlaces } from '@switchback/core';
import { type Database, inBatches } from '../../database';

/** How many of the best-known matches are ranked. */
const CANDIDATES = 500;

export async function replacePlaces(
  db: Database,
  regionName: string,
  places: AsyncIterable<Place>,
): Promise<void> {
  await db.deleteFrom('places').where('regionName', '=', regionName).execute();
  for await (const batch of inBatches(places)) {
    const rows = batch.map((place) => ({
      ...place,
      regionName,
      foldedName: foldText(place.name),
      foldedArea: foldText(place.areaName),
    }));
    await db
      .insertInto('places')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Finds places by name. Further words may name the area, as in "Malbun Liechtenstein". */
export async function searchPlaces(db: Database, text: string, near: Position | undefined): Promise<Place[]> {
  const folded = foldText(text);
  if (!folded) return [];
  // Folded text has only letters, digits and spaces, so it holds no wildcards.
  const patterns = folded.split(' ').map((word) => `%${word}%`);
  const rows = await db
    .selectFrom('places')
    .select(['id', 'name', 'areaName', 'kind', 'importance', 'lon', 'lat', 'eleM'])
    .where((is) => is.or(patterns.map((pattern) => is('foldedName', 'like', pattern))))
    .where((is) =>
      is.and(patterns.map((pattern) => is('foldedName', 'like', pattern).or('foldedArea', 'like', pattern))),
    )
    .orderBy((is) => is('foldedName', '=', folded), 'desc')
    .orderBy('importance', 'desc')
    .limit(CANDIDATES)
    .execute();
  // Overlapping regions hold the same places.
  return rankPlaces([...new Map(rows.map((place) => [place.id, place])).values()], text, near);
}
