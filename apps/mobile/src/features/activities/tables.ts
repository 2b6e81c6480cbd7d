import type { ActivitySummary } from '@switchback/api';
import type { Fix } from '@switchback/core';
import { insertRows, select, write } from '@/platform/database';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export interface ListedActivity extends ActivitySummary {
  syncState: SyncState;
}

export function readFixes(activityId: string): Promise<Fix[]> {
  return select<Fix>(
    'select t, lon, lat, ele, acc, segment, eleSource from fixes where activityId = ? order by t',
    [activityId],
  );
}

/** A fix that arrives twice is stored once. */
export function storeFixes(activityId: string, fixes: readonly Fix[]): Promise<void> {
  const rows = fixes.map(({ t, lon, lat, ele, acc, segment, eleSource }) => [
    activityId,
    t,
    lon,
    lat,
    ele ?? null,
    acc ?? null,
    segment ?? 0,
    eleSource ?? 'gps',
  ]);
  return write(insertRows('fixes', 'ignore', rows));
}

export function eraseActivity(id: string): Promise<void> {
  return write(
    ['delete from fixes where activityId = ?', [id]],
    ['delete from activities where id = ?', [id]],
  );
}

export async function readSavedActivities(userId: string): Promise<ListedActivity[]> {
  const rows = await select<{ summary: string; syncState: SyncState }>(
    "select summary, syncState from activities where userId = ? and state = 'saved'",
    [userId],
  );
  return rows.map(({ summary, syncState }) => ({ ...(JSON.parse(summary) as ActivitySummary), syncState }));
}
