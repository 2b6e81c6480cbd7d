import type { Activity } from '@switchback/api';
import { measureTrack, type Position, positionOfFix } from '@switchback/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { TrailMap, useTrackCamera } from '@/features/map';
import { useSession } from '@/features/session';
import { ElevationProfile } from '@/features/trail';
import {
  attempt,
  Banner,
  Button,
  Column,
  ConfirmDialog,
  DetailPage,
  goBack,
  PageTitle,
  PendingPage,
  Text,
} from '@/ui';
import { ActivityFigures } from './activity-figures';
import { activityCaption, ActivityMarks, PRIVACY_NAMES } from './activity-row';
import { retryUpload } from './outbox';
import { deleteActivity, useActivity } from './queries';
import type { ListedActivity } from './tables';

function ActivityPage({ activity }: { activity: Activity & ListedActivity }): ReactNode {
  const own = useSession(({ member }) => member?.id === activity.userId);
  const [pointed, setPointed] = useState<Position | null>(null);
  const [deleting, setDeleting] = useState(false);
  const runs = useMemo(
    () => measureTrack(activity.track).lines.map((line) => line.map(positionOfFix)),
    [activity.track],
  );
  const withHeights = useMemo(() => runs.flat().filter(([, , ele]) => ele !== undefined), [runs]);
  const camera = useTrackCamera(runs);
  const remove = (): void => {
    setDeleting(false);
    attempt(deleteActivity(activity.id).then(goBack));
  };
  return (
    <DetailPage
      map={(coveredTop) => <TrailMap camera={camera} coveredTop={coveredTop} track={runs} marker={pointed} />}
    >
      <Column gap="s">
        <PageTitle>{activity.title}</PageTitle>
        <Text colour="inkMuted">
          {activityCaption(activity)} · {PRIVACY_NAMES[activity.privacy]}
        </Text>
        <ActivityMarks activity={activity} />
        {activity.syncState === 'failed' && (
          <Banner
            text="The upload failed. It is safe on this device."
            action={{ label: 'Retry', onPress: () => attempt(retryUpload(activity.id)) }}
          />
        )}
      </Column>
      <ActivityFigures type={activity.type} totals={activity} />
      <ElevationProfile line={withHeights} onPoint={setPointed} />
      {own && (
        <Button look="danger" icon="remove" label="Delete activity" onPress={() => setDeleting(true)} />
      )}
      {deleting && (
        <ConfirmDialog
          title="Delete this activity?"
          text="Its track is removed from this device and from the server, for good."
          confirm="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </DetailPage>
  );
}

export function ActivityScreen(): ReactNode {
  const { data: activity, error, refetch } = useActivity(useLocalSearchParams<{ id: string }>().id);
  return activity ? (
    <ActivityPage activity={activity} />
  ) : (
    <PendingPage title="This activity cannot be shown" error={error} onRetry={refetch} />
  );
}
