import type { Position } from '@switchback/core';
import type { Tags } from './entities';
import { type Extract, runsOf } from './extract';

/** An outer ring and its holes. Each ring ends where it starts. */
export type Polygon = Position[][];

export interface OsmArea {
  type: 'way' | 'relation';
  id: number;
  tags: Tags;
  polygons: Polygon[];
}

export function ringContains(ring: readonly Position[], [lon, lat]: Position): boolean {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    if (a[1] > lat !== b[1] > lat && lon < a[0] + ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1]))
      inside = !inside;
  }
  return inside;
}

/** Joins lists of node ids end to end. With `keepDirection`, none is turned round to fit. */
export function joinEndToEnd(parts: readonly (readonly number[])[], keepDirection = false): number[][] {
  const unused = new Set(parts.filter((part) => part.length > 1));
  const byEnd = new Map<number, (readonly number[])[]>();
  for (const part of unused) {
    for (const end of [part[0]!, part.at(-1)!]) byEnd.set(end, [...(byEnd.get(end) ?? []), part]);
  }
  const extend = (chain: number[], backward: boolean): void => {
    while (chain[0] !== chain.at(-1)) {
      const end = chain.at(-1)!;
      const next = byEnd
        .get(end)!
        .find((part) => unused.has(part) && (!keepDirection || part.at(backward ? -1 : 0) === end));
      if (!next) return;
      unused.delete(next);
      for (const id of (next[0] === end ? next : next.toReversed()).slice(1)) chain.push(id);
    }
  };
  const chains: number[][] = [];
  for (const part of unused) {
    unused.delete(part);
    const chain = [...part];
    extend(chain, false);
    extend(chain.reverse(), true);
    chains.push(chain.reverse());
  }
  return chains;
}

/** The rings that are whole. One that the extract's edge has cut is left out, not closed with a made-up side. */
function wholeRings(extract: Extract, parts: readonly number[][]): Position[][] {
  return joinEndToEnd(parts).flatMap((ids) => {
    const line = ids.length > 3 && ids[0] === ids.at(-1) ? runsOf(extract, ids)[0]?.line : undefined;
    return line?.length === ids.length ? [line] : [];
  });
}

/** The closed ways, multipolygons and boundaries whose tags are wanted. */
export function* areasOf(extract: Extract, wanted: (tags: Tags) => boolean): Generator<OsmArea> {
  for (const { id, tags, nodeIds } of extract.ways.values()) {
    if (nodeIds[0] !== nodeIds.at(-1) || tags.area === 'no' || !wanted(tags)) continue;
    const rings = wholeRings(extract, [nodeIds]);
    if (rings.length > 0) yield { type: 'way', id, tags, polygons: [rings] };
  }
  for (const { id, tags, members } of extract.relations.values()) {
    if ((tags.type !== 'multipolygon' && tags.type !== 'boundary') || !wanted(tags)) continue;
    const ringsOf = (inner: boolean): Position[][] =>
      wholeRings(
        extract,
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
          .map(({ ref }) => extract.ways.get(ref)?.nodeIds ?? []),
      );
    const polygons = ringsOf(false).map((outer) => [outer]);
    for (const hole of ringsOf(true)) {
      polygons.find(([outer]) => polygons.length === 1 || ringContains(outer!, hole[1]!))?.push(hole);
    }
    if (polygons.length > 0) yield { type: 'relation', id, tags, polygons };
  }
}
