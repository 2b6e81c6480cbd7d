export { inBatches } from './batches';
export { openDatabase } from './open';
export type { ActivityRow, Database, RegionRow, TrailRow, UserRow } from './tables';
