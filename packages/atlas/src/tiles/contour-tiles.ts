import { TILE_SETS } from '@switchback/cartography';
import { METRES_PER_FOOT } from '@switchback/core';
import { contours } from 'd3-contour';
import type { LegacyFeature } from 'geojson-vt';
import type { Elevation } from '../dem';
import { heightsOfTile } from './terrain-tiles';
import type { TileAddress } from './tile-math';
import { encodeLayers, EXTENT } from './vector-tiles';

const SIDE = 128;
/** Rings close along the edge of the sampled ground, which this keeps out of sight beyond the tile. */
const MARGIN = 3;
const WIDTH = SIDE + 2 * MARGIN;
const INDEX_EVERY = 5;

/** The interval at each zoom, in the layer's unit. */
const LAYERS = {
  contourMetres: { metresPerUnit: 1, intervals: [100, 50, 20] },
  contourFeet: { metresPerUnit: METRES_PER_FOOT, intervals: [400, 200, 50] },
};

/** Drops the parts of a ring that run along the edge of the sampled ground. */
function linesOf(ring: number[][]): [number, number][][] {
  const lines: [number, number][][] = [[]];
  for (const [x, y] of ring as [number, number][]) {
    if (Math.min(x, y) >= 1 && Math.max(x, y) <= WIDTH - 1)
      lines
        .at(-1)!
        .push([Math.round(((x - MARGIN) * EXTENT) / SIDE), Math.round(((y - MARGIN) * EXTENT) / SIDE)]);
    else if (lines.at(-1)!.length > 0) lines.push([]);
  }
  return lines.filter((line) => line.length > 3);
}

/** Null where the ground is flat or not wholly known. */
export function contourTile(elevation: Elevation, address: TileAddress): Uint8Array | null {
  const heights = Array.from(heightsOfTile(elevation, address, SIDE, MARGIN));
  if (heights.some(Number.isNaN)) return null;
  const [lowestM, highestM] = [Math.min(...heights), Math.max(...heights)];
  const tracer = contours().size([WIDTH, WIDTH]);
  const layers: Record<string, { features: LegacyFeature[] }> = {};
  for (const [name, { metresPerUnit, intervals }] of Object.entries(LAYERS)) {
    const interval = intervals[address[0] - TILE_SETS.contours.minZoom]!;
    for (
      let step = Math.ceil(lowestM / metresPerUnit / interval);
      step * interval * metresPerUnit < highestM;
      step++
    ) {
      // The line at sea level is the coast.
      const geometry =
        step === 0
          ? []
          : tracer
              .contour(heights, step * interval * metresPerUnit)
              .coordinates.flat()
              .flatMap(linesOf);
      if (geometry.length > 0)
        (layers[name] ??= { features: [] }).features.push({
          type: 2,
          geometry,
          tags: { level: step * interval, index: step % INDEX_EVERY === 0 },
        });
    }
  }
  return Object.keys(layers).length > 0 ? encodeLayers(layers) : null;
}
