import {
  cutAtTiles,
  edgeLine,
  encodeGraphTile,
  GRAPH_TILE_ZOOM,
  type GraphTileId,
  graphTileKey,
  type PathEdge,
  type PathGraph,
  wayOf,
} from '@switchback/core';

export interface GraphTile extends GraphTileId {
  z: number;
  bytes: Uint8Array;
}

/** Encodes one tile at a time, so that only the edge numbers of the others are held. */
export function* graphTilesOf(graph: PathGraph): Generator<GraphTile> {
  const piecesOf = (edge: number): { tile: GraphTileId; edge: PathEdge }[] =>
    cutAtTiles({ way: wayOf(graph, edge), line: edgeLine(graph, edge) });

  const tiles = new Map<number, { tile: GraphTileId; edges: number[] }>();
  for (let edge = 0; edge < graph.edgeWay.length; edge++) {
    for (const { tile } of piecesOf(edge)) {
      const key = graphTileKey(tile);
      if (!tiles.has(key)) tiles.set(key, { tile, edges: [] });
      const { edges } = tiles.get(key)!;
      if (edges.at(-1) !== edge) edges.push(edge);
    }
  }
  for (const [key, { tile, edges }] of tiles) {
    const pieces = edges.flatMap(piecesOf).filter((piece) => graphTileKey(piece.tile) === key);
    yield { z: GRAPH_TILE_ZOOM, ...tile, bytes: encodeGraphTile(pieces.map((piece) => piece.edge)) };
  }
}
