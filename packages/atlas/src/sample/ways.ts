import { offsetBy } from '@switchback/core';
import { columnOf, GRID, metresApart, pickSpread, positionOf, rowOf } from './grid';
import { drawHouse } from './landscape';
import { Network, type Stretch } from './network';
import type { OsmDocument, Tags } from './osm-document';
import { lineThrough } from './shapes';
import type { Site, Sites } from './sites';
import type { Terrain } from './terrain';

const ROAD = { gradient: 0.035, tags: { highway: 'tertiary', name: 'Island Road', surface: 'asphalt' } };
const PROMENADE = {
  gradient: 0.015,
  tags: { highway: 'footway', surface: 'asphalt', smoothness: 'good', wheelchair: 'yes', dog: 'leashed' },
};
const TRACK = {
  gradient: 0.07,
  tags: { highway: 'track', tracktype: 'grade2', surface: 'gravel', bicycle: 'yes', dog: 'yes' },
};
const LANE = { gradient: 0.07, tags: { highway: 'unclassified', surface: 'asphalt' } };
/** The lakes that can be driven to, so that not every walk starts at sea level. */
const LAKES_WITH_ROADS = 3;
const SHORE_PATH = { gradient: 0.16, tags: { highway: 'footway', surface: 'fine_gravel', bicycle: 'yes' } };
const PATH = { gradient: 0.16, tags: { highway: 'path', surface: 'ground' } };

interface SignedRoute {
  name: string;
  route: 'hiking' | 'foot' | 'mtb';
  cells: number[];
}

const nearest = (from: Site, among: Site[], count: number): Site[] =>
  among
    .filter((site) => site !== from)
    .sort((a, b) => metresApart(from.cell, a.cell) - metresApart(from.cell, b.cell))
    .slice(0, count);

const aroundTheIsland = (sites: Site[]): Site[] => {
  const angle = ({ cell }: Site): number =>
    Math.atan2(rowOf(cell) - GRID.height / 2, columnOf(cell) - GRID.width / 2);
  return sites.toSorted((a, b) => angle(a) - angle(b));
};

function layOut(
  osm: OsmDocument,
  network: Network<Tags>,
  { heights, lakeDepth }: Terrain,
  sites: Sites,
): SignedRoute[] {
  const join = (
    from: number,
    to: number,
    { gradient, tags }: { gradient: number; tags: Tags },
    name?: string,
  ): number[] => network.connect(from, to, name ? { ...tags, name } : tags, gradient);
  const routes: SignedRoute[] = [];
  const villages = aroundTheIsland(sites.villages);
  for (const [i, village] of villages.entries())
    join(village.cell, villages[(i + 1) % villages.length]!.cell, ROAD);
  for (const village of villages) {
    const [shore] = pickSpread(1, 0, (cell) =>
      heights[cell]! > 2 && heights[cell]! < 4
        ? -Math.abs(metresApart(cell, village.cell) - 1000)
        : -Infinity,
    );
    const name = `${village.name} Promenade`;
    routes.push({ name, route: 'foot', cells: join(village.cell, shore!, PROMENADE, name) });
  }
  const shores = sites.lakes.map(({ cell: middle, name }) => {
    const bank = pickSpread(3, 330, (cell) =>
      lakeDepth[cell]! < -0.15 && lakeDepth[cell]! > -0.3 && metresApart(cell, middle) < 600
        ? -heights[cell]!
        : -Infinity,
    );
    for (const [i, cell] of bank.entries())
      join(cell, bank[(i + 1) % bank.length]!, SHORE_PATH, `${name} Shore Path`);
    return { cell: bank[0]!, name };
  });
  for (const lake of shores.slice(0, LAKES_WITH_ROADS)) {
    join(nearest(lake, villages, 1)[0]!.cell, lake.cell, LANE, `${lake.name} Road`);
    osm.node(offsetBy(positionOf(lake.cell), 8, 8), { amenity: 'parking', name: `${lake.name} Car Park` });
  }
  for (const lake of shores.slice(LAKES_WITH_ROADS)) {
    const name = `${lake.name} Track`;
    routes.push({
      name,
      route: 'mtb',
      cells: join(nearest(lake, villages, 1)[0]!.cell, lake.cell, TRACK, name),
    });
  }
  for (const hut of sites.huts) {
    const [from, to] = nearest(hut, villages, 2);
    const name = `${hut.name.replace(' Hut', '')} Way`;
    routes.push({
      name,
      route: 'hiking',
      cells: [...join(from!.cell, hut.cell, PATH, name), ...join(hut.cell, to!.cell, PATH, name)],
    });
  }
  const sights = [...sites.waterfalls, ...sites.viewpoints, ...sites.ruins, ...sites.summits];
  for (const sight of sights)
    join(
      nearest(sight, [...villages, ...sites.huts, ...shores], 1)[0]!.cell,
      sight.cell,
      PATH,
      `${sight.name} Path`,
    );
  for (const sight of sights) {
    for (const other of nearest(sight, [...sights, ...shores], 2)) join(sight.cell, other.cell, PATH);
  }
  return routes;
}

function gradeOf({ cells }: Stretch<Tags>, heights: Float32Array): string {
  const highestM = Math.max(...cells.map((cell) => heights[cell]!));
  if (highestM > 1250) return 'demanding_mountain_hiking';
  return highestM > 380 ? 'mountain_hiking' : 'hiking';
}

export function drawWays(osm: OsmDocument, terrain: Terrain, sites: Sites): void {
  const network = new Network<Tags>(terrain);
  const routes = layOut(osm, network, terrain, sites);
  const ways = network.stretches().map((stretch) => {
    const grade: Tags =
      stretch.kind.highway === 'path' ? { sac_scale: gradeOf(stretch, terrain.heights) } : {};
    return { ...stretch, id: osm.way(lineThrough(stretch.cells), { ...stretch.kind, ...grade }) };
  });
  for (const { name, route, cells } of routes) {
    const onRoute = new Set(cells);
    const members = ways.filter((way) => way.cells.every((cell) => onRoute.has(cell)));
    osm.relation(
      members.map(({ id }) => [id, '']),
      { type: 'route', route, name },
    );
  }
  for (const cell of new Set(ways.flatMap(({ cells }) => cells))) {
    if (!sites.villages.some((village) => metresApart(cell, village.cell) < 260)) continue;
    drawHouse(osm, offsetBy(positionOf(cell), cell % 2 ? 20 : -20, cell % 3 ? 19 : -19));
  }
}
