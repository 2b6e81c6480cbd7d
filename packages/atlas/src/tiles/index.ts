export { type Tile, writeArchive } from './archive-writer';
export { contourTile } from './contour-tiles';
export { mapFeaturesOf } from './map-features';
export { decodeTerrainTile, terrainTile } from './terrain-tiles';
export { bboxOfTile, type TileAddress, tilesCovering } from './tile-math';
export { vectorTilesOf } from './vector-tiles';
export { worldTileCutter } from './world';
