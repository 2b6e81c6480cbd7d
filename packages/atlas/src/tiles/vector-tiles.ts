import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_SETS } from '@switchback/cartography';
import { type Bbox, bboxOfLine, padBbox } from '@switchback/core';
import type { FeatureCollection } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import type { Tile } from './archive-writer';
import { type Drawing, type MapFeature, outerPositions } from './feature';
import { type TileAddress, tilesCovering } from './tile-math';

export const EXTENT = 4096;
/** From this zoom on, features are indexed one cell at a time, which bounds the index's memory. */
const CELL_ZOOM = 10;
/** Takes in what is drawn in the buffer around a cell's tiles. */
const CELL_MARGIN_M = 700;

export function encodeLayers(layers: Record<string, { features: LegacyFeature[] }>): Uint8Array {
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

/** Makes a function that cuts any tile out of these features, or gives null for an empty one. */
export function tileCutter(
  features: readonly MapFeature[],
  maxZoom: number,
): (address: TileAddress) => Uint8Array | null {
  const collection = {
    type: 'FeatureCollection',
    features: features.map(({ shape, ...drawing }) => ({
      type: 'Feature',
      geometry: shape,
      properties: drawing,
    })),
  };
  const index = new GeoJSONVT(collection as FeatureCollection, {
    maxZoom,
    indexMaxZoom: 0,
    extent: EXTENT,
    tolerance: 4,
  });
  return ([z, x, y]) => {
    const layers: Record<string, { features: LegacyFeature[] }> = {};
    for (const feature of index.getTile(z, x, y)?.features ?? []) {
      const { layer, minZoom, properties } = feature.tags as Drawing;
      if (minZoom > z) continue;
      const tags = Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== undefined));
      (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
    }
    return Object.keys(layers).length > 0 ? encodeLayers(layers) : null;
  };
}

function* cutDown(
  cut: ReturnType<typeof tileCutter>,
  [z, x, y]: TileAddress,
  maxZoom: number,
): Generator<Tile> {
  const bytes = cut([z, x, y]);
  if (!bytes) return;
  yield { z, x, y, bytes };
  if (z === maxZoom) return;
  for (let child = 0; child < 4; child++)
    yield* cutDown(cut, [z + 1, 2 * x + (child & 1), 2 * y + (child >> 1)], maxZoom);
}

export function* vectorTilesOf(
  features: readonly MapFeature[],
  bbox: Bbox,
  onProgress: (done: number, total: number) => void,
): Generator<Tile> {
  const { minZoom, maxZoom } = TILE_SETS.map;
  const overview = tileCutter(
    features.filter((feature) => feature.minZoom < CELL_ZOOM),
    maxZoom,
  );
  for (const address of tilesCovering(bbox, minZoom)) yield* cutDown(overview, address, CELL_ZOOM - 1);

  const cells = new Map(
    [...tilesCovering(bbox, CELL_ZOOM)].map((address) => [
      address.join(),
      { address, features: [] as MapFeature[] },
    ]),
  );
  for (const feature of features) {
    for (const address of tilesCovering(
      padBbox(bboxOfLine(outerPositions(feature.shape)), CELL_MARGIN_M),
      CELL_ZOOM,
    )) {
      cells.get(address.join())?.features.push(feature);
    }
  }
  for (const [i, cell] of [...cells.values()].entries()) {
    yield* cutDown(tileCutter(cell.features, maxZoom), cell.address, maxZoom);
    onProgress(i + 1, cells.size);
  }
}
