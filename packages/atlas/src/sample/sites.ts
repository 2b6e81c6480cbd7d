import { GRID, metresApart, NEIGHBOURS, pickSpread } from './grid';
import { slopeAt, type Terrain } from './terrain';

export interface Site {
  cell: number;
  name: string;
}

export type Sites = Record<keyof typeof NAMES, Site[]>;

const NAMES = {
  villages: [
    'Gannet Bay',
    'Alderholm',
    'Kelp Harbour',
    'Fernwick',
    'Saltmarket',
    'Curlew End',
    'Driftwood Cove',
  ],
  summits: [
    'Storm Horn',
    'Raven Peak',
    'The Anvil',
    'Cloudbreaker',
    'Cairn Fell',
    'Heather Dome',
    'Grey Tooth',
    'Beacon Hill',
    'Juniper Knoll',
    'Sheepback',
    'Lantern Hill',
    'Windy Howe',
  ],
  lakes: ['Mirror Lake', 'Otter Tarn', 'Loon Water', 'Emerald Tarn', 'Reed Mere'],
  huts: ['High Saddle Hut', 'Ptarmigan Hut', 'Bilberry Hut', 'Treeline Hut'],
  waterfalls: ['Silver Veil Falls', 'Thunder Falls', 'Dipper Falls', 'Moss Falls', 'Three Steps Falls'],
  viewpoints: [
    'Whale Watch',
    'Sunset Point',
    'Puffin Lookout',
    'Harbour View',
    'Fulmar Ledge',
    'North Light View',
  ],
  ruins: ['Old Watchtower', 'Stone Circle', 'Chapel Ruin'],
};

export const STREAM_FLOW = 1400;
const RULED_OUT = -Infinity;

function isSummit(heights: Float32Array, cell: number): boolean {
  return [1, 4, 9].every((reach) =>
    NEIGHBOURS.every((step) => heights[cell + step * reach]! <= heights[cell]!),
  );
}

/** Puts each kind of place where the ground suggests it. */
export function chooseSites({ heights, flow, lakes, lakeDepth, noise }: Terrain): Sites {
  const taken: number[] = [...lakes];
  const between = (cell: number, lowM: number, highM: number): boolean =>
    heights[cell]! > lowM && heights[cell]! < highM && lakeDepth[cell]! < -0.5;
  const choose = (kind: keyof Sites, apartM: number, score: (cell: number) => number): Site[] => {
    const cells = pickSpread(NAMES[kind].length, apartM, (cell) => {
      const value = cell > GRID.width * 10 && heights[cell]! > 0 ? score(cell) : RULED_OUT;
      return value === RULED_OUT || taken.some((other) => metresApart(cell, other) < 550) ? RULED_OUT : value;
    });
    taken.push(...cells);
    return cells.map((cell, i) => ({ cell, name: NAMES[kind][i]! }));
  };
  const bulge = (cell: number): number =>
    heights[cell]! - NEIGHBOURS.reduce((sum, step) => sum + heights[cell + step * 5]!, 0) / NEIGHBOURS.length;
  return {
    lakes: lakes.map((cell, i) => ({ cell, name: NAMES.lakes[i]! })),
    summits: choose('summits', 1000, (cell) =>
      heights[cell]! > 150 && isSummit(heights, cell) ? heights[cell]! : RULED_OUT,
    ),
    villages: choose('villages', 3900, (cell) =>
      between(cell, 22, 34) ? -slopeAt(heights, cell) : RULED_OUT,
    ),
    huts: choose('huts', 2200, (cell) =>
      between(cell, 560, 1000) && flow[cell]! < 50 ? -slopeAt(heights, cell) : RULED_OUT,
    ),
    waterfalls: choose('waterfalls', 2000, (cell) =>
      between(cell, 120, 600) && flow[cell]! > STREAM_FLOW ? slopeAt(heights, cell) : RULED_OUT,
    ),
    viewpoints: choose('viewpoints', 2800, (cell) => (between(cell, 70, 330) ? bulge(cell) : RULED_OUT)),
    ruins: choose('ruins', 5000, (cell) => (between(cell, 15, 120) ? noise(cell, 900) : RULED_OUT)),
  };
}
