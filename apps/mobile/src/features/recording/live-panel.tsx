import {
  distance,
  height,
  measureText,
  odometer,
  recordingTotals,
  remainingM,
  stopwatch,
} from '@switchback/core';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { paceFigure } from '@/features/activities';
import { withFeature } from '@/features/plans';
import { useUnits } from '@/features/preferences';
import { TRACKS_IN_BACKGROUND } from '@/platform/tracking';
import { attempt, Banner, Button, Figure, Row, Text } from '@/ui';
import { hasWrongTurnAlerts } from './announce';
import { type Outing, recordedMs } from './outing';
import { setRecordingState, useRecorder } from './recorder';
import { isSignalLost } from './signal';
import { SimulatorControls } from './simulator';
import { useNow } from './use-now';

function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function LivePanel({ outing }: { outing: Outing }): ReactNode {
  const units = useUnits();
  const now = useNow();
  const writesFail = useRecorder(({ unstored }) => unstored.length > 0);
  const { draft, course, guidance } = outing;
  const totals = recordingTotals(outing.recording);
  const recording = draft.state === 'recording';
  const notes = [
    draft.simulated && 'Simulated',
    `Elevation ${totals.eleM === null ? 'unknown' : measureText(height(totals.eleM, units))}`,
    course && `${measureText(distance(remainingM(course, guidance), units))} to go`,
  ];
  const finish = (): void => attempt(setRecordingState('finished').then(() => router.push('/save-activity')));
  return (
    <>
      {recording && !TRACKS_IN_BACKGROUND && <KeepAwake />}
      {writesFail && (
        <Banner text="Your device's storage is full. Free some space now: the newest positions are not stored yet." />
      )}
      {isSignalLost(outing, now) && (
        <Banner text="No GPS signal for over a minute. Your position may be out of date." />
      )}
      {guidance.deviation?.status === 'offRoute' && !hasWrongTurnAlerts(draft) && (
        <Banner
          calm
          icon="lock"
          text="Plus warns you as soon as you stray."
          action={{ label: 'See Plus', onPress: () => withFeature('wrongTurnAlerts', () => undefined) }}
        />
      )}
      <Row>
        <Figure live label="Time" measure={{ value: stopwatch(recordedMs(outing, now) / 1000), unit: '' }} />
        <Figure live label="Distance" measure={odometer(totals.distanceM, units)} />
      </Row>
      <Row>
        <Figure live {...paceFigure(draft.type, totals, units)} />
        <Figure live label="Climb" measure={totals.gainM === null ? null : height(totals.gainM, units)} />
      </Row>
      <Text kind="strong" colour="inkMuted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {draft.simulated && recording && <SimulatorControls />}
      {/* Finish shows only once paused, and only leads to the form, from which one can resume. */}
      {recording ? (
        <Button
          glove
          look="main"
          icon="pause"
          label="Pause"
          onPress={() => attempt(setRecordingState('paused'))}
        />
      ) : (
        <Row>
          <Button
            glove
            grow
            look="main"
            icon="play"
            label="Resume"
            onPress={() => attempt(setRecordingState('recording'))}
          />
          <Button glove icon="finish" label="Finish" onPress={finish} />
        </Row>
      )}
    </>
  );
}
