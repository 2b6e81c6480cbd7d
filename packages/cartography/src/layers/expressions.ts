import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LayerName } from '../schema';

/** A value that grows with the zoom, from pairs of a zoom and the value there. */
export function byZoom(...stops: [zoom: number, value: number][]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops.flat()];
}

export function kindIs(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

export function byKind(
  values: Record<string, string | number>,
  otherwise: string | number,
): ExpressionSpecification {
  return [
    'match',
    ['get', 'kind'],
    ...Object.entries(values).flat(),
    otherwise,
  ] as unknown as ExpressionSpecification;
}

export function from(layer: LayerName, source = 'map'): { source: string; 'source-layer': string } {
  return { source, 'source-layer': layer };
}

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
