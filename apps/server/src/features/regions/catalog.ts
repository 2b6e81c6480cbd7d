import type { RegionTrail } from '@switchback/atlas';
import type { Place } from '@switchback/core';
import { type Database, inBatches, type RegionRow } from '../../database';
import { replacePlaces } from '../places';
import { changeCatalog, toDocuments } from '../trails';

export function listRegions(db: Database): Promise<RegionRow[]> {
  return db.selectFrom('regions').selectAll().orderBy('sample').orderBy('importedAt', 'desc').execute();
}

export function findRegion(db: Database, name: string): Promise<RegionRow | undefined> {
  return db.selectFrom('regions').selectAll().where('name', '=', name).executeTakeFirst();
}

/** Takes a region's claim off its trails. Those that no other region holds vanish from the catalog. */
async function releaseTrails(db: Database, regionName: string, revision: number): Promise<void> {
  const claims = db.selectFrom('regionTrails').select('trailId');
  await db
    .updateTable('trails')
    .set({ vanished: 1, revision })
    .where('id', 'in', claims.where('regionName', '=', regionName))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('regionTrails')
            .select('trailId')
            .whereRef('trailId', '=', 'trails.id')
            .where('regionName', '!=', regionName),
        ),
      ),
    )
    .execute();
  await db.deleteFrom('regionTrails').where('regionName', '=', regionName).execute();
}

async function claimTrails(
  db: Database,
  { name, sample }: RegionRow,
  trails: AsyncIterable<RegionTrail>,
  revision: number,
): Promise<void> {
  for await (const batch of inBatches(trails)) {
    await db
      .insertInto('trails')
      .values(
        batch.map(({ id, ...facts }) => ({
          id,
          ...toDocuments(facts),
          status: 'published',
          vanished: 0,
          ratingCount: 0,
          sample,
          revision,
        })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          summary: ref('excluded.summary'),
          detail: ref('excluded.detail'),
          vanished: 0,
          sample,
          revision,
        })),
      )
      .execute();
    await db
      .insertInto('regionTrails')
      .values(batch.map(({ id }) => ({ regionName: name, trailId: id })))
      .execute();
  }
}

/** Swaps a region in, whole or not at all. Resolves to the version that it replaced. */
export function storeRegion(
  db: Database,
  region: RegionRow,
  trails: AsyncIterable<RegionTrail>,
  places: AsyncIterable<Place>,
): Promise<RegionRow | undefined> {
  return changeCatalog(db, async (transaction, revision) => {
    const replaced = await findRegion(transaction, region.name);
    await transaction
      .insertInto('regions')
      .values(region)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(region))
      .execute();
    await releaseTrails(transaction, region.name, revision);
    await claimTrails(transaction, region, trails, revision);
    await replacePlaces(transaction, region.name, places);
    return replaced;
  });
}

export function deleteRegion(db: Database, name: string): Promise<RegionRow | undefined> {
  return changeCatalog(db, async (transaction, revision) => {
    await releaseTrails(transaction, name, revision);
    return transaction.deleteFrom('regions').where('name', '=', name).returningAll().executeTakeFirst();
  });
}
