import { ATTRIBUTION, buildStyle, PALETTES } from '@switchback/cartography';
import { tierAllows } from '@switchback/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, use, useMemo } from 'react';
import { View } from 'react-native';
import { useTier, withFeature } from '@/features/plans';
import { setPreferences, usePreferences } from '@/features/preferences';
import { remembered, useMeta } from '@/features/server';
import { api, useSession } from '@/features/session';
import { API_URL } from '@/platform/server-address';
import { attempt, Column, IconButton, SPACE, Text, ThemeContext, useColours } from '@/ui';
import { type MapContent, useOverlays } from './overlays';
import { Renderer } from './renderer';
import type { RendererProps } from './renderer-props';

interface TrailMapProps extends MapContent, Pick<RendererProps, 'camera' | 'onViewChange' | 'onTrailPress'> {
  /** How much of the map other things cover, from above and from below. */
  coveredTop?: number;
  coveredBottom?: number;
  onLocate?: () => void;
}

const MARGIN_PX = 36;

/** The key to the topo tiles, while the member has the plan and has chosen them. */
function useTopoKey(): string | undefined {
  const memberId = useSession(({ member }) => member?.id);
  const allowed = tierAllows(useTier(), 'topoMap');
  const enabled = usePreferences(({ topo }) => topo) && allowed;
  const { data } = useQuery({
    queryKey: ['tileKey', memberId],
    queryFn: () => remembered(`tileKey:${memberId ?? ''}`, () => api.getTileKey()),
    enabled,
  });
  return enabled ? data?.key : undefined;
}

/** The one map of the app. */
export function TrailMap({
  camera,
  onViewChange,
  onTrailPress,
  onLocate,
  coveredTop = 0,
  coveredBottom = 0,
  ...content
}: TrailMapProps): ReactNode {
  const theme = use(ThemeContext);
  const { surface } = useColours();
  const units = usePreferences((preferences) => preferences.units);
  const version = useMeta().data?.mapVersion;
  const topoKey = useTopoKey();
  const mapStyle = useMemo(
    () => buildStyle({ theme, units, version, topoKey, apiUrl: API_URL }),
    [theme, units, version, topoKey],
  );
  const padding = {
    top: coveredTop + MARGIN_PX,
    bottom: coveredBottom + MARGIN_PX,
    left: MARGIN_PX,
    right: MARGIN_PX,
  };
  const toggleTopo = (): void => withFeature('topoMap', () => attempt(setPreferences({ topo: !topoKey })));
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: PALETTES[theme].land }}>
      <Renderer
        {...{ mapStyle, theme, camera, padding, onViewChange, onTrailPress }}
        overlays={useOverlays(content)}
      />
      <Column gap="s" style={{ position: 'absolute', right: SPACE.m, bottom: coveredBottom + SPACE.m }}>
        <IconButton
          floating
          icon="layers"
          on={Boolean(topoKey)}
          label={topoKey ? 'Show the base map' : 'Show the topo map'}
          onPress={toggleTopo}
        />
        {onLocate && <IconButton floating icon="locate" label="Show where I am" onPress={onLocate} />}
      </Column>
      <Text
        colour="inkMuted"
        style={{
          position: 'absolute',
          left: SPACE.s,
          bottom: coveredBottom + SPACE.xs,
          paddingHorizontal: SPACE.xs,
          borderRadius: SPACE.xs,
          fontSize: 11,
          lineHeight: 15,
          backgroundColor: surface,
        }}
      >
        {ATTRIBUTION}
      </Text>
    </View>
  );
}
