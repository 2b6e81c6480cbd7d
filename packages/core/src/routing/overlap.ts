import type { Position } from '../geo';
import type { PathEdge } from './builder';

const pointKey = ([lon, lat]: Position): string => `${lon},${lat}`;

/**
 * Makes one tile of the versions that overlapping regions hold. Each region knows only its own junctions and
 * may end a path half-way, so every edge is cut wherever any ends. The first version of a piece is kept.
 */
export function mergeOverlaps(versions: readonly PathEdge[][]): PathEdge[] {
  if (versions.length === 1) return versions[0]!;
  const edges = versions.flat();
  const ends = new Set(edges.flatMap(({ line }) => [pointKey(line[0]!), pointKey(line.at(-1)!)]));
  const pieces = new Map<string, PathEdge>();
  for (const { way, line } of edges) {
    const keys = line.map(pointKey);
    for (let first = 0, i = 1; i < line.length; i++) {
      if (!ends.has(keys[i]!)) continue;
      const key = keys
        .slice(first, i + 1)
        .sort()
        .join(' ');
      if (!pieces.has(key)) pieces.set(key, { way, line: line.slice(first, i + 1) });
      first = i;
    }
  }
  return [...pieces.values()];
}
