import type { LayerName, LayerSchema } from '@switchback/cartography';
import type { Position } from '@switchback/core';
import type { Polygon } from '../extract';

export type Shape =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiPolygon'; coordinates: Polygon[] };

/** What something is on the map, and from which zoom on it is drawn. */
export type Drawing = {
  [Name in LayerName]: { layer: Name; minZoom: number; properties: LayerSchema[Name] };
}[LayerName];

export type MapFeature = Drawing & { shape: Shape };

export function outerPositions(shape: Shape): Position[] {
  if (shape.type === 'Point') return [shape.coordinates];
  return shape.type === 'LineString' ? shape.coordinates : shape.coordinates.flatMap(([outer]) => outer!);
}

/** In square degrees, and positive when the ring runs anticlockwise. */
export function signedArea(ring: readonly Position[]): number {
  return ring.slice(1).reduce((sum, [lon, lat], i) => sum + (ring[i]![0] - lon) * (ring[i]![1] + lat), 0) / 2;
}
