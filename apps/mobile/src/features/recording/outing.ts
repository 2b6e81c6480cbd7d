import type { Trail } from '@switchback/api';
import {
  type ActivityType,
  type Course,
  type Fix,
  type Guidance,
  type GuidanceEvent,
  guideFix,
  NEW_GUIDANCE,
  planCourse,
  type Position,
  type Recording,
  recordFix,
  type Tier,
} from '@switchback/core';
import { readFixes } from '@/features/activities';
import { select, write } from '@/platform/database';

/** What is stored of a recording beside its fixes. */
export interface Draft {
  id: string;
  userId: string;
  state: 'recording' | 'paused' | 'finished';
  type: ActivityType;
  /** The whole trail, so that guidance needs nothing else. */
  trail: Trail | null;
  /** The plan at the start. It holds to the end: nothing locks on a mountain. */
  tier: Tier;
  simulated: boolean;
  timeZone: string | null;
  startedAt: number;
  segment: number;
  /** The time recorded before the current segment, and when the state last changed. */
  earlierMs: number;
  changedAt: number;
}

/** A recording in progress. All but the draft follows from the stored fixes. */
export interface Outing {
  draft: Draft;
  recording: Recording;
  course: Course | null;
  guidance: Guidance;
  lastFix: Fix | null;
  /** The track for the map, in unbroken runs. */
  runs: Position[][];
}

/** The map's copy of the track grows only by steps of this many degrees, about five metres. */
const DRAWN_STEP_DEG = 0.00005;

export function newOuting(draft: Draft): Outing {
  const { trail } = draft;
  return {
    draft,
    recording: null,
    course: trail && planCourse(trail.geometry.coordinates, trail.junctions),
    guidance: NEW_GUIDANCE,
    lastFix: null,
    runs: [],
  };
}

export function takeFixes(before: Outing, fixes: readonly Fix[]): [Outing, GuidanceEvent[]] {
  const outing = { ...before };
  const events: GuidanceEvent[] = [];
  // Points are added in place, since copying a day's track for each fix would grow costly. A new outer array redraws it.
  const redraw = (): void => void (outing.runs = [...outing.runs]);
  for (const fix of fixes) {
    if (outing.lastFix && fix.t <= outing.lastFix.t) continue;
    const [recording, outcome] = recordFix(outing.recording, fix);
    const drawn = outing.runs.at(-1)?.at(-1);
    if (outcome === 'began') outing.runs = [...outing.runs, [[fix.lon, fix.lat]]];
    else if (
      outcome === 'joined' &&
      drawn &&
      Math.hypot(fix.lon - drawn[0], fix.lat - drawn[1]) > DRAWN_STEP_DEG
    ) {
      outing.runs.at(-1)?.push([fix.lon, fix.lat]);
      redraw();
    }
    outing.recording = recording;
    outing.lastFix = fix;
    if (!outing.course) continue;
    const [guidance, newEvents] = guideFix(outing.course, outing.guidance, fix);
    outing.guidance = guidance;
    events.push(...newEvents);
  }
  return [outing, events];
}

/** The time on the outing's clock. A simulated walk has its own, which runs with its fixes. */
export function clockMs({ draft, lastFix }: Outing, nowMs: number): number {
  return draft.simulated ? Math.max(draft.changedAt, lastFix?.t ?? 0) : nowMs;
}

export function recordedMs(outing: Outing, nowMs: number): number {
  const { state, earlierMs, changedAt } = outing.draft;
  return earlierMs + (state === 'recording' ? Math.max(0, clockMs(outing, nowMs) - changedAt) : 0);
}

export function storeDraft(draft: Draft): Promise<void> {
  return write([
    'insert or replace into activities (id, userId, startedAt, state, draft) values (?, ?, ?, ?, ?)',
    [draft.id, draft.userId, draft.startedAt, draft.state, JSON.stringify(draft)],
  ]);
}

/** Rebuilds a member's unsaved recording by running its fixes through the same steps again. */
export async function loadOuting(userId: string): Promise<Outing | null> {
  const [row] = await select<{ draft: string }>(
    "select draft from activities where userId = ? and state != 'saved'",
    [userId],
  );
  if (!row) return null;
  const draft = JSON.parse(row.draft) as Draft;
  return takeFixes(newOuting(draft), await readFixes(draft.id))[0];
}
