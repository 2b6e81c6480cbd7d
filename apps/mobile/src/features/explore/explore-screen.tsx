import {
  type Bbox,
  bboxCentre,
  bboxContains,
  decodePolyline,
  padBbox,
  type Place,
  type Position,
  tierAllows,
  type TrailSort,
  type TrailSummary,
} from '@switchback/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Camera, locate, TrailMap, useHomeCamera } from '@/features/map';
import { useTier, withFeature } from '@/features/plans';
import { useMeta } from '@/features/server';
import { openTrail } from '@/features/trail';
import { attempt, Column, ColumnAndMap, SPACE, useIsWide } from '@/ui';
import { FilterChips } from './filter-chips';
import { Results } from './results';
import { ResultsSheet } from './results-sheet';
import { SearchBox } from './search-box';
import { setSearchParams, useSearchParams } from './search-params';
import { type Search, useTrailSearch } from './trail-search';

/** How much ground is shown around a place or a position. */
const AROUND_M = 2500;
/** The height of the search box and the chips. */
const CONTROLS_HEIGHT = 112;

const around = ([lon, lat]: Position): Bbox => padBbox([lon, lat, lon, lat], AROUND_M);
const rounded = (bbox: Bbox): Bbox => bbox.map((degrees) => Number(degrees.toFixed(4))) as Bbox;

export function ExploreScreen(): ReactNode {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const halfHeight = Math.round(useWindowDimensions().height * 0.38);
  const meta = useMeta();
  const home = useHomeCamera();
  const params = useSearchParams();
  const [chosenCamera, setCamera] = useState<Camera | null>(params.bbox ? { bbox: params.bbox } : null);
  const [position, setPosition] = useState<Position | null>(null);
  const [nearFirst, setNearFirst] = useState(false);
  const [hovered, setHovered] = useState<TrailSummary | null>(null);
  const [sheetHeight, setSheetHeight] = useState(halfHeight);

  // The member's position stays out of the address, which may be shared.
  const tier = useTier();
  const bbox = params.bbox ?? meta.data?.home?.bbox;
  const search: Search = {
    ...params,
    bbox,
    ...(nearFirst &&
      position &&
      tierAllows(tier, 'nearMe') && { sort: 'near', near: [position[0], position[1]] }),
  };
  const results = useTrailSearch(search, { enabled: !meta.isPending });
  const centre = bbox && bboxCentre(bbox);

  const show = (area: Bbox): void => {
    setCamera({ bbox: area });
    setSearchParams({ bbox: rounded(area) });
  };
  const findMe = async (): Promise<void> => {
    const found = await locate();
    setPosition(found);
    show(around(found));
  };
  const sortBy = (sort: TrailSort): void => {
    if (sort === 'near') {
      withFeature('nearMe', () => attempt(findMe().then(() => setNearFirst(true))));
      return;
    }
    setNearFirst(false);
    setSearchParams({ sort, bbox });
  };

  const map = (
    <TrailMap
      camera={chosenCamera ?? home}
      coveredTop={wide ? 0 : insets.top + CONTROLS_HEIGHT - SPACE.xl}
      coveredBottom={wide ? 0 : sheetHeight}
      trails={results.data?.trails}
      route={useMemo(() => (hovered ? decodePolyline(hovered.outline) : undefined), [hovered])}
      position={position}
      onViewChange={(view, byUser) => byUser && setSearchParams({ bbox: rounded(view) })}
      onTrailPress={openTrail}
      onLocate={() => attempt(findMe())}
    />
  );
  const controls = (
    <>
      <SearchBox near={centre} onPlace={({ lon, lat }: Place) => show(around([lon, lat]))} />
      <FilterChips search={search} floating={!wide} />
    </>
  );
  const list = {
    search,
    results,
    sample:
      meta.data?.regions.some((region) => region.sample && centre && bboxContains(region.bbox, centre)) ??
      false,
    onSort: sortBy,
    onGoHome: () => meta.data?.home && show(meta.data.home.bbox),
  };

  if (wide) {
    return (
      <ColumnAndMap map={map}>
        <Column gap="s" style={{ paddingVertical: SPACE.l, paddingBottom: SPACE.s, zIndex: 1 }}>
          {controls}
        </Column>
        <Results {...list} onHover={setHovered} />
      </ColumnAndMap>
    );
  }
  return (
    <Column grow role="main" style={{ overflow: 'hidden' }}>
      {map}
      <ResultsSheet
        {...list}
        halfHeight={halfHeight}
        topInset={insets.top + CONTROLS_HEIGHT}
        onCover={setSheetHeight}
      />
      <Column gap="xs" style={{ position: 'absolute', top: insets.top + SPACE.m, left: 0, right: 0 }}>
        {controls}
      </Column>
    </Column>
  );
}
