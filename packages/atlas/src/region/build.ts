import { TILE_SETS, type TileSetInfo } from '@switchback/cartography';
import { padBbox } from '@switchback/core';
import { TileType } from 'pmtiles';
import { readElevation } from '../dem';
import { type Extract, readExtract } from '../extract';
import { buildPaths, graphTilesOf } from '../paths';
import { buildGazetteer } from '../places';
import {
  contourTile,
  mapFeaturesOf,
  terrainTile,
  type Tile,
  type TileAddress,
  tilesCovering,
  vectorTilesOf,
  writeArchive,
} from '../tiles';
import { buildTrails } from '../trails';
import { archivePath, writeRecords } from './files';
import { REGION_FORMAT, type RegionManifest } from './manifest';

export type OnProgress = (stage: string, done: number, total: number) => void;

export interface BuildOptions {
  /** OpenStreetMap files, which are merged. */
  sources: string[];
  /** A file or a folder of elevation tiles. */
  elevationPath?: string | undefined;
  /** An existing, empty folder. */
  outDir: string;
  onProgress?: OnProgress;
}

/** Relief and contours reach this far around mapped things, and so leave out open sea and the gaps between patches. */
const RELIEF_MARGIN_M = 9000;
const CONTOUR_MARGIN_M = 3000;
const PRESENCE_DEG = 0.02;

function tilesNearData(extract: Extract, { minZoom, maxZoom }: TileSetInfo, marginM: number): TileAddress[] {
  const [west, south, east, north] = extract.bbox;
  const spots = new Map<string, [number, number]>();
  for (const { nodeIds } of extract.ways.values()) {
    for (let i = 0; i < nodeIds.length; i += 8) {
      const [lon = NaN, lat = NaN] = extract.positionOf(nodeIds[i]!) ?? [];
      if (lon >= west && lon <= east && lat >= south && lat <= north)
        spots.set(`${Math.floor(lon / PRESENCE_DEG)},${Math.floor(lat / PRESENCE_DEG)}`, [lon, lat]);
    }
  }
  const tiles = new Map<string, TileAddress>();
  for (const spot of spots.values()) {
    const around = padBbox([...spot, ...spot], marginM);
    for (let z = minZoom; z <= maxZoom; z++)
      for (const address of tilesCovering(around, z)) tiles.set(address.join(), address);
  }
  return [...tiles.values()];
}

type MakeTile = (address: TileAddress) => Promise<Uint8Array | null> | Uint8Array | null;

async function* makeTiles(
  addresses: TileAddress[],
  make: MakeTile,
  onProgress: (done: number, total: number) => void,
): AsyncGenerator<Tile> {
  for (const [i, [z, x, y]] of addresses.entries()) {
    const bytes = await make([z, x, y]);
    if (bytes) yield { z, x, y, bytes };
    onProgress(i + 1, addresses.length);
  }
}

/** Turns map data and elevation into a region's folder. */
export async function buildRegion({
  sources,
  elevationPath,
  outDir,
  onProgress,
}: BuildOptions): Promise<RegionManifest> {
  const stage = (name: string) => (done: number, total: number) => onProgress?.(name, done, total);
  const extract = await readExtract(sources, stage('Reading'));
  const { bbox } = extract;
  const elevation = await readElevation(elevationPath, bbox);

  const paths = buildPaths(extract, elevation);
  const gazetteer = buildGazetteer(extract, elevation);
  const { trails, leftOut } = buildTrails({ paths, gazetteer, onProgress: stage('Trails') });
  await writeArchive(archivePath(outDir, 'paths'), TileType.Unknown, bbox, graphTilesOf(paths.graph));
  await writeArchive(
    archivePath(outDir, 'map'),
    TileType.Mvt,
    bbox,
    vectorTilesOf(mapFeaturesOf(extract), bbox, stage('Map')),
  );

  const ground = (set: TileSetInfo, marginM: number): TileAddress[] =>
    elevation.hasData ? tilesNearData(extract, set, marginM) : [];
  const terrainTiles = makeTiles(
    ground(TILE_SETS.terrain, RELIEF_MARGIN_M),
    (address) => terrainTile(elevation, address),
    stage('Relief'),
  );
  await writeArchive(archivePath(outDir, 'terrain'), TileType.Png, bbox, terrainTiles);
  const contourTiles = makeTiles(
    ground(TILE_SETS.contours, CONTOUR_MARGIN_M),
    (address) => contourTile(elevation, address),
    stage('Contours'),
  );
  await writeArchive(archivePath(outDir, 'contours'), TileType.Mvt, bbox, contourTiles);

  const { places, title } = gazetteer;
  const manifest = {
    format: REGION_FORMAT,
    title,
    bbox,
    hasElevation: elevation.hasData,
    trailCount: trails.length,
    placeCount: places.length,
    pathKm: paths.pathKm,
    leftOut,
  };
  await writeRecords(outDir, manifest, trails, places);
  return manifest;
}
