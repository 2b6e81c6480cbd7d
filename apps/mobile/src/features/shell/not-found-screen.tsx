import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Page } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Off the map">
      <EmptyState
        icon="map"
        title="There is no such page"
        text="The link may be mistyped or out of date."
        action={{ label: 'Explore trails', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
