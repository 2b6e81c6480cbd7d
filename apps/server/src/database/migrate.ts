import { type Migration, Migrator } from 'kysely';
import * as first from './migrations/001-first';
import type { Database } from './tables';

/** The last name is the database's format version. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = { '001-first': first };

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer Switchback. Upgrade Switchback to open it.');
  }
  if (error) throw error as Error;
}
