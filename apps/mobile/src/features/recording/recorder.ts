import { type Fix, isUsableFix } from '@switchback/core';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { eraseActivity, storeFixes } from '@/features/activities';
import { currentTier } from '@/features/plans';
import { restorePreferences } from '@/features/preferences';
import { restoreSession, useSession } from '@/features/session';
import { takingTurns } from '@/platform/in-turn';
import { onFixes, startTracking, stopTracking } from '@/platform/tracking';
import { hush, prepareVoice } from '@/platform/voice';
import { announce } from './announce';
import {
  clockMs,
  type Draft,
  loadOuting,
  newOuting,
  type Outing,
  recordedMs,
  storeDraft,
  takeFixes,
} from './outing';

interface RecorderState {
  outing: Outing | null;
  /** Whose recording was last looked for in the database. */
  loadedFor: string | null;
  /** Fixes that could not be written, as on a full disk. They are written with the next ones. */
  unstored: Fix[];
}

export const useRecorder = create<RecorderState>(() => ({ outing: null, loadedFor: null, unstored: [] }));

/** A phone's first fix can be one that it cached long before Start or Resume, somewhere else. */
const STALE_FIX_MS = 10_000;

const inTurn = takingTurns();

/** Runs one change at a time. It loads what it needs itself, because the location task runs with no screen. */
function withOuting(task: (outing: Outing | null) => Promise<void>): Promise<void> {
  return inTurn(async () => {
    await Promise.all([restoreSession(), restorePreferences()]);
    const userId = useSession.getState().member?.id ?? '';
    if (useRecorder.getState().loadedFor !== userId)
      useRecorder.setState({ outing: await loadOuting(userId), loadedFor: userId, unstored: [] });
    await task(useRecorder.getState().outing);
  });
}

async function matchTracking(draft: Draft | undefined): Promise<void> {
  if (draft?.state !== 'recording') return stopTracking();
  if (!draft.simulated) await startTracking();
  await prepareVoice();
}

async function storeWithUnstored(id: string, fixes: Fix[]): Promise<void> {
  const unstored = [...useRecorder.getState().unstored, ...fixes];
  try {
    await storeFixes(id, unstored);
    if (unstored.length > fixes.length) useRecorder.setState({ unstored: [] });
  } catch (error) {
    useRecorder.setState({ unstored });
    throw error;
  }
}

export function receiveFixes(received: Fix[]): Promise<void> {
  return withOuting(async (before) => {
    if (before?.draft.state !== 'recording') return;
    const { id, segment, changedAt } = before.draft;
    const fixes = received
      .filter((fix) => isUsableFix(fix) && fix.t >= changedAt - STALE_FIX_MS)
      .map((fix) => ({ ...fix, segment }))
      .sort((a, b) => a.t - b.t);
    if (fixes.length === 0) return;
    // The screen reports a failed write. Guidance goes on regardless.
    await storeWithUnstored(id, fixes).catch(() => undefined);
    const [outing, events] = takeFixes(before, fixes);
    useRecorder.setState({ outing });
    announce(events, outing.draft);
  });
}

onFixes(receiveFixes);

/** Picks up a recording after a launch, a sign-in or a spell in the background, where the system may have stopped it. */
export function reviveRecording(): Promise<void> {
  return withOuting((outing) => matchTracking(outing?.draft));
}

export function startRecording(
  userId: string,
  plan: Pick<Draft, 'type' | 'trail' | 'simulated'>,
): Promise<void> {
  return withOuting(async (current) => {
    if (current) throw new Error('Finish and save your current recording first.');
    const now = Date.now();
    const draft: Draft = {
      ...plan,
      id: randomUUID(),
      userId,
      state: 'recording',
      tier: currentTier(),
      timeZone: getCalendars()[0].timeZone,
      startedAt: now,
      changedAt: now,
      earlierMs: 0,
      segment: 0,
    };
    await storeDraft(draft);
    useRecorder.setState({ outing: newOuting(draft) });
    await matchTracking(draft);
  });
}

/** Pauses, resumes or finishes. Resuming begins a new segment, so that nothing in between counts. */
export function setRecordingState(state: Draft['state']): Promise<void> {
  return withOuting(async (outing) => {
    if (!outing || outing.draft.state === state) return;
    const now = Date.now();
    const segment = outing.draft.segment + (state === 'recording' ? 1 : 0);
    const draft: Draft = {
      ...outing.draft,
      state,
      segment,
      earlierMs: recordedMs(outing, now),
      changedAt: clockMs(outing, now),
    };
    await storeWithUnstored(draft.id, []);
    await storeDraft(draft);
    useRecorder.setState({ outing: { ...outing, draft } });
    if (state !== 'recording') hush();
    await matchTracking(draft);
  });
}

/** Ends the recording, after `keep` has saved it. Without `keep` it is erased. */
export function closeRecording(keep?: (draft: Draft) => Promise<void>): Promise<void> {
  return withOuting(async (outing) => {
    if (!outing) return;
    await (keep ? keep(outing.draft) : eraseActivity(outing.draft.id));
    useRecorder.setState({ outing: null, unstored: [] });
    await stopTracking();
  });
}
