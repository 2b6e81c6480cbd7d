import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Activity, ActivitySummary, ActivityUpload, Page, User } from '@switchback/api';
import { type Fix, summarizeTrack } from '@switchback/core';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { ActivityRow, Database } from '../../database';
import { notFound, readCursor, toPage } from '../../http';

/** The one rule for who may know of an activity. */
function visibleTo(viewer: User | null): Expression<SqlBool> {
  const is = expressionBuilder<{ activities: ActivityRow }, 'activities'>();
  return is.or([is('privacy', '=', 'public'), ...(viewer ? [is('userId', '=', viewer.id)] : [])]);
}

/** Tracks start at front doors, so only the owner sees where an activity went. */
const seesTrack = (viewer: User | null, row: ActivityRow): boolean => viewer?.id === row.userId;

function toSummary(row: ActivityRow, viewer: User | null): ActivitySummary {
  return {
    ...row,
    state: 'saved',
    startedAt: new Date(row.startedAt).toISOString(),
    endedAt: new Date(row.endedAt).toISOString(),
    simulated: row.simulated === 1,
    outlines: seesTrack(viewer, row) ? (JSON.parse(row.outlines) as string[]) : [],
  };
}

export async function putActivity(
  db: Database,
  owner: User,
  id: string,
  upload: ActivityUpload,
): Promise<ActivitySummary> {
  const fixes = upload.track.toSorted((a, b) => a.t - b.t);
  const { outlines, ...figures } = summarizeTrack(fixes);
  const startedAt = Math.floor(
    Math.min(fixes[0]!.t, upload.startedAt ? Date.parse(upload.startedAt) : Infinity),
  );
  const endedAt = Math.floor(Math.max(fixes.at(-1)!.t, upload.endedAt ? Date.parse(upload.endedAt) : 0));
  const track = await promisify(gzip)(JSON.stringify(fixes));
  const values = {
    ...figures,
    type: upload.type,
    title: upload.title,
    privacy: upload.privacy,
    // An outing is kept even if this server does not know its trail.
    trailId: db
      .selectFrom('trails')
      .select('id')
      .where('id', '=', upload.trailId ?? ''),
    startedAt,
    endedAt,
    elapsedSec: Math.round((endedAt - startedAt) / 1000),
    timeZone: upload.timeZone ?? null,
    simulated: upload.simulated ? (1 as const) : (0 as const),
    outlines: JSON.stringify(outlines),
  };
  return db.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('activities')
      .values({ ...values, id, userId: owner.id })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(values).where('activities.userId', '=', owner.id),
      )
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notFound('activity');
    await transaction
      .insertInto('activityTracks')
      .values({ activityId: id, track })
      .onConflict((conflict) => conflict.column('activityId').doUpdateSet({ track }))
      .execute();
    return toSummary(row, owner);
  });
}

export async function getActivity(db: Database, viewer: User | null, id: string): Promise<Activity> {
  const found = await db
    .selectFrom('activities')
    .innerJoin('activityTracks', 'activityId', 'id')
    .selectAll('activities')
    .select('track')
    .where('id', '=', id)
    .where(visibleTo(viewer))
    .executeTakeFirst();
  if (!found) throw notFound('activity');
  const { track: stored, ...row } = found;
  const track = seesTrack(viewer, row)
    ? (JSON.parse((await promisify(gunzip)(stored)).toString()) as Fix[])
    : [];
  return { ...toSummary(row, viewer), track };
}

export async function listActivities(
  db: Database,
  viewer: User | null,
  userId: string,
  page: { limit: number; cursor?: string },
): Promise<Page<ActivitySummary>> {
  const after = readCursor(page.cursor);
  const rows = await db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', userId)
    .where(visibleTo(viewer))
    .$if(after !== null, (select) =>
      select.where(({ eb, refTuple, tuple }) => eb(refTuple('startedAt', 'id'), '<', tuple(...after!))),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(page.limit + 1)
    .execute();
  return toPage(
    rows.map((row) => toSummary(row, viewer)),
    page.limit,
    ({ startedAt, id }) => [Date.parse(startedAt), id],
  );
}

export async function deleteActivity(db: Database, owner: User, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('activities')
    .where('id', '=', id)
    .where('userId', '=', owner.id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw notFound('activity');
}
