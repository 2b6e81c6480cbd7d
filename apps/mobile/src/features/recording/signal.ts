import { useEffect } from 'react';
import { attempt } from '@/ui';
import { say } from './announce';
import type { Outing } from './outing';
import { reviveRecording, useRecorder } from './recorder';

const SIGNAL_LOST_AFTER_MS = 60_000;
const CHECK_EVERY_MS = 5000;

export function isSignalLost({ draft, lastFix }: Outing, nowMs: number): boolean {
  return (
    draft.state === 'recording' &&
    !draft.simulated &&
    nowMs - Math.max(draft.changedAt, lastFix?.t ?? 0) > SIGNAL_LOST_AFTER_MS
  );
}

/** Silence must not pass for "on the trail": a lost signal is spoken once, and the GPS is restarted. */
export function useSignalWatch(): void {
  useEffect(() => {
    let wasLost = false;
    const timer = setInterval(() => {
      const { outing } = useRecorder.getState();
      const lost = outing !== null && isSignalLost(outing, Date.now());
      if (lost && !wasLost) {
        say('No GPS signal.');
        attempt(reviveRecording());
      }
      wasLost = lost;
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
}
