import { type Bbox, interpolate, mercatorX, mercatorY, type Position } from '../geo';
import { splitAtAntimeridian } from './antimeridian';
import type { PathEdge } from './builder';

/** Graph tiles exist at this one zoom of the Web Mercator grid: about 7 km wide in the Alps. */
export const GRAPH_TILE_ZOOM = 12;
const TILES_ACROSS = 2 ** GRAPH_TILE_ZOOM;

export interface GraphTileId {
  x: number;
  y: number;
}

const cellOf = (unit: number): number => Math.min(TILES_ACROSS - 1, Math.floor(unit * TILES_ACROSS));

export const graphTileKey = ({ x, y }: GraphTileId): number => y * TILES_ACROSS + x;

export function graphTilesIn(box: Bbox): GraphTileId[] {
  const tiles: GraphTileId[] = [];
  for (const [west, south, east, north] of splitAtAntimeridian(box)) {
    for (let y = cellOf(mercatorY(north)); y <= cellOf(mercatorY(south)); y++) {
      for (let x = cellOf(mercatorX(west)); x <= cellOf(mercatorX(east)); x++) tiles.push({ x, y });
    }
  }
  return tiles;
}

/**
 * Cuts an edge into the pieces that each tile holds. A segment belongs to the tile of its middle, whichever
 * region it came from, so pieces meet at points that the line already has and no segment is in two tiles.
 */
export function cutAtTiles({ way, line }: PathEdge): { tile: GraphTileId; edge: PathEdge }[] {
  const pieces: { tile: GraphTileId; line: Position[] }[] = [];
  for (let i = 1; i < line.length; i++) {
    const [lon, lat] = interpolate(line[i - 1]!, line[i]!, 0.5);
    const x = cellOf(mercatorX(lon));
    const y = cellOf(mercatorY(lat));
    const last = pieces.at(-1);
    if (last?.tile.x === x && last.tile.y === y) last.line.push(line[i]!);
    else pieces.push({ tile: { x, y }, line: [line[i - 1]!, line[i]!] });
  }
  return pieces.map((piece) => ({ tile: piece.tile, edge: { way, line: piece.line } }));
}
