import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Bbox, Position } from '@switchback/core';
import type { OsmNode, OsmRelation, OsmSink, OsmWay } from './entities';
import { NodeTable } from './node-table';
import { readPbf } from './read-pbf';
import { readXml } from './read-xml';

export interface Extract {
  /** The box that the files say they cover, else the box around their nodes. */
  bbox: Bbox;
  /** Only the nodes that have tags. */
  nodes: ReadonlyMap<number, OsmNode>;
  ways: ReadonlyMap<number, OsmWay>;
  relations: ReadonlyMap<number, OsmRelation>;
  /** Undefined for a node beyond the extract's edge. */
  positionOf: (nodeId: number) => Position | undefined;
}

/** An unbroken stretch of a way. */
export interface Run {
  nodeIds: number[];
  line: Position[];
}

/** A way as one run, or as several where the extract's edge has cut nodes out of it. */
export function runsOf(extract: Extract, nodeIds: readonly number[]): Run[] {
  const runs: Run[] = [{ nodeIds: [], line: [] }];
  for (const id of nodeIds) {
    const position = extract.positionOf(id);
    const run = runs.at(-1)!;
    if (position) {
      run.nodeIds.push(id);
      run.line.push(position);
    } else if (run.line.length > 0) runs.push({ nodeIds: [], line: [] });
  }
  return runs.filter(({ line }) => line.length > 1);
}

const emptyBox = (): Bbox => [Infinity, Infinity, -Infinity, -Infinity];

function widen(box: Bbox, west: number, south: number, east: number, north: number): void {
  box[0] = Math.min(box[0], west);
  box[1] = Math.min(box[1], south);
  box[2] = Math.max(box[2], east);
  box[3] = Math.max(box[3], north);
}

function readerFor(path: string): typeof readPbf {
  if (/\.pbf$/i.test(path)) return readPbf;
  if (/\.(osm|xml)(\.gz)?$/i.test(path)) return readXml;
  throw new Error('it is not an .osm.pbf, .osm or .osm.gz file');
}

/** Reads and merges OpenStreetMap files. `onProgress` counts bytes. */
export async function readExtract(
  paths: readonly string[],
  onProgress?: (done: number, total: number) => void,
): Promise<Extract> {
  const table = new NodeTable();
  const [nodes, ways, relations] = [
    new Map<number, OsmNode>(),
    new Map<number, OsmWay>(),
    new Map<number, OsmRelation>(),
  ];
  const bbox = emptyBox();
  let totalBytes = 0;
  let doneBytes = 0;
  for (const path of paths) totalBytes += (await stat(path)).size;

  for (const path of paths) {
    const [declared, seen] = [emptyBox(), emptyBox()];
    const sink: OsmSink = {
      bounds: (box) => widen(declared, ...box),
      node(id, lon, lat, tags) {
        if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90))
          throw new Error(`node ${id} has no valid position`);
        table.add(id, lon, lat);
        widen(seen, lon, lat, lon, lat);
        if (Object.keys(tags).length > 0) nodes.set(id, { id, lon, lat, tags });
      },
      way: (way) => ways.set(way.id, way),
      relation: (relation) => relations.set(relation.id, relation),
    };
    try {
      await readerFor(path)(path, sink, (count) => onProgress?.((doneBytes += count), totalBytes));
      if (seen[0] > seen[2]) throw new Error('it holds no map data');
    } catch (cause) {
      throw new Error(`Cannot read ${basename(path)}: ${(cause as Error).message}.`, { cause });
    }
    const overlap: Bbox = [
      Math.max(declared[0], seen[0]),
      Math.max(declared[1], seen[1]),
      Math.min(declared[2], seen[2]),
      Math.min(declared[3], seen[3]),
    ];
    widen(bbox, ...(overlap[0] < overlap[2] && overlap[1] < overlap[3] ? overlap : seen));
  }
  return { bbox, nodes, ways, relations, positionOf: (id) => table.positionOf(id) };
}
