import { offsetBy, type Position } from '@switchback/core';
import { CELL_COUNT, metresApart, NEIGHBOURS, positionOf } from './grid';
import type { OsmDocument, Tags } from './osm-document';
import { areasWhere, lineThrough } from './shapes';
import { type Site, type Sites, STREAM_FLOW } from './sites';
import { slopeAt, type Terrain } from './terrain';

export const ISLAND_NAME = 'Sample Island';
const TREELINE_M = 640;
const VILLAGE_RADIUS_M = 300;

function drawCoast(osm: OsmDocument, { heights }: Terrain): void {
  const shores = areasWhere((cell) => heights[cell]!).map(([outer]): [number, string] => {
    // OpenStreetMap has the land on the left of a coastline.
    const turning = outer!
      .slice(1)
      .reduce((sum, end, i) => sum + (end[0] - outer![i]![0]) * (end[1] + outer![i]![1]), 0);
    return [osm.way(turning > 0 ? outer!.toReversed() : outer!, { natural: 'coastline' }), 'outer'];
  });
  osm.relation(shores, { type: 'boundary', boundary: 'administrative', admin_level: '2', name: ISLAND_NAME });
}

function drawStreams(osm: OsmDocument, { heights, flow, downstream }: Terrain): void {
  const isStream = (cell: number): boolean => heights[cell]! > 0 && flow[cell]! > STREAM_FLOW;
  const feeders = (cell: number): number =>
    NEIGHBOURS.filter((step) => downstream[cell + step] === cell && isStream(cell + step)).length;
  for (let start = 0; start < CELL_COUNT; start++) {
    if (!isStream(start) || feeders(start) === 1) continue;
    const cells = [start, downstream[start]!];
    while (isStream(cells.at(-1)!) && feeders(cells.at(-1)!) === 1) cells.push(downstream[cells.at(-1)!]!);
    osm.way(lineThrough(cells), { waterway: 'stream' });
  }
}

function drawCover(
  osm: OsmDocument,
  { heights, lakeDepth, noise }: Terrain,
  { villages, lakes }: Sites,
): void {
  const fromVillageM = heights.map((height, cell) =>
    height > 0 && height < 200
      ? Math.min(...villages.map((village) => metresApart(cell, village.cell)))
      : 5000,
  );
  const cover = (tags: Tags, field: (cell: number, heightM: number) => number): void => {
    for (const rings of areasWhere((cell) => (heights[cell]! > 0 ? field(cell, heights[cell]!) : -1)))
      osm.area(rings, tags);
  };
  const ragged = (cell: number): number =>
    noise(cell, 1500) + 0.45 * noise(cell, 430) + 0.15 * noise(cell, 140);
  cover({ natural: 'wood' }, (cell, heightM) =>
    Math.min(
      0.45 + ragged(cell),
      (TREELINE_M - heightM) / 110 + ragged(cell),
      (heightM - 25) / 30,
      fromVillageM[cell]! / 700 - 1,
    ),
  );
  cover(
    { natural: 'bare_rock' },
    (cell, heightM) => (heightM - 1020) / 330 + slopeAt(heights, cell) - 0.45 + 0.25 * noise(cell, 380),
  );
  cover({ natural: 'beach' }, (cell, heightM) => Math.min(1 - heightM / 3, noise(cell, 2400)));
  cover({ landuse: 'residential' }, (cell, heightM) =>
    Math.min(heightM / 4 - 1, 1 - fromVillageM[cell]! / VILLAGE_RADIUS_M + 0.25 * noise(cell, 300)),
  );
  for (const { cell: middle, name } of lakes) {
    cover({ natural: 'water', water: 'lake', name }, (cell) =>
      lakeDepth[cell]! > -1 && metresApart(cell, middle) < 600 ? lakeDepth[cell]! : -1,
    );
  }
}

export function drawHouse(osm: OsmDocument, middle: Position): void {
  const corners = [
    [-6, -4],
    [6, -4],
    [6, 4],
    [-6, 4],
    [-6, -4],
  ] as const;
  osm.way(
    corners.map(([eastM, northM]) => offsetBy(middle, eastM, northM)),
    { building: 'house' },
  );
}

function drawSites(osm: OsmDocument, { heights }: Terrain, sites: Sites): void {
  const mark = (marked: Site[], tags: Tags): void => {
    for (const { cell, name } of marked)
      osm.node(positionOf(cell), { ...tags, name, ele: heights[cell]!.toFixed(0) });
  };
  mark(sites.summits, { natural: 'peak' });
  mark(sites.huts, { tourism: 'alpine_hut' });
  mark(sites.waterfalls, { waterway: 'waterfall' });
  mark(sites.viewpoints, { tourism: 'viewpoint' });
  mark(sites.ruins, { historic: 'ruins' });
  for (const { cell, name } of sites.villages) {
    const beside = (eastM: number, northM: number): Position => offsetBy(positionOf(cell), eastM, northM);
    osm.node(beside(0, 60), { place: 'village', name });
    osm.node(beside(12, -10), { amenity: 'parking' });
    osm.node(beside(-14, 8), { highway: 'bus_stop', name });
    osm.node(beside(25, 20), { amenity: 'drinking_water' });
  }
}

export function drawLandscape(osm: OsmDocument, terrain: Terrain, sites: Sites): void {
  drawCoast(osm, terrain);
  drawCover(osm, terrain, sites);
  drawStreams(osm, terrain);
  drawSites(osm, terrain, sites);
}
