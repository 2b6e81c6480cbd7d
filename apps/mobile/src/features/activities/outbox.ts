import { type ActivitySummary, ApiError, UnreachableError } from '@switchback/api';
import { queryClient, useConnection } from '@/features/server';
import { api, useSession } from '@/features/session';
import { select, write } from '@/platform/database';
import { takingTurns } from '@/platform/in-turn';
import { readFixes, type SyncState } from './tables';

export const MAX_UPLOAD_TRIES = 5;
const FIRST_BACKOFF_MS = 5000;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export const showActivities = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['activities'] });

async function mark(id: string, syncState: SyncState, tries: number, nextTryAt = 0): Promise<void> {
  await write([
    'update activities set syncState = ?, tries = ?, nextTryAt = ? where id = ?',
    [syncState, tries, nextTryAt, id],
  ]);
  void showActivities();
}

async function upload(
  { id, userId, type, title, privacy, trailId, startedAt, endedAt, timeZone, simulated }: ActivitySummary,
  tries: number,
): Promise<void> {
  const track = await readFixes(id);
  if (useSession.getState().member?.id !== userId) return;
  await mark(id, 'uploading', tries);
  try {
    await api.putActivity({
      params: { id },
      body: { type, title, privacy, trailId, startedAt, endedAt, timeZone, simulated, track },
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    await mark(id, 'synced', 0);
  } catch (error) {
    // Being offline or signed out says nothing about the upload, so it does not use up a try.
    if (error instanceof UnreachableError || (error instanceof ApiError && error.status === 401))
      await mark(id, 'local', tries);
    else
      await mark(
        id,
        tries + 1 < MAX_UPLOAD_TRIES ? 'local' : 'failed',
        tries + 1,
        Date.now() + FIRST_BACKOFF_MS * 2 ** tries,
      );
  }
}

/** A deletion takes its turn too, so that it cannot overtake the upload of what it deletes. */
export const inTurn = takingTurns();

/** Uploads the signed-in member's activities that are due. Another account's stay on the phone, waiting for it. */
export function flushOutbox(): Promise<void> {
  return inTurn(async () => {
    const { member, lapsed } = useSession.getState();
    if (!member || lapsed || !useConnection.getState().online) return;
    const due = await select<{ summary: string; tries: number }>(
      "select summary, tries from activities where userId = ? and state = 'saved' and syncState in ('local', 'uploading') and nextTryAt <= ?",
      [member.id, Date.now()],
    );
    for (const { summary, tries } of due) await upload(JSON.parse(summary) as ActivitySummary, tries);
  });
}

export async function saveActivity(summary: ActivitySummary): Promise<void> {
  await write([
    "update activities set state = 'saved', draft = '{}', summary = ? where id = ?",
    [JSON.stringify(summary), summary.id],
  ]);
  await showActivities();
}

export async function retryUpload(id: string): Promise<void> {
  await mark(id, 'local', 0);
  await flushOutbox();
}
