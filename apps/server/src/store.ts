import type { Database } from './database';

/** Where a server or a command keeps everything: a database, and a folder for regions and keys. */
export interface Store {
  db: Database;
  dataDir: string;
}
