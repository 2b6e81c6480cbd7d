import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/features/session';
import { attempt } from '@/ui';
import { reviveRecording } from './recorder';
import { useSignalWatch } from './signal';
import { useSimulation } from './simulator';
import { checkLocationAccess } from './start';

/** Keeps a recording going, whichever screen is showing. */
export function useRecordingHost(): void {
  const memberId = useSession(({ member }) => member?.id);
  useSimulation();
  useSignalWatch();
  useEffect(() => {
    attempt(reviveRecording());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') attempt(Promise.all([reviveRecording(), checkLocationAccess()]));
    });
    return () => subscription.remove();
  }, [memberId]);
}
