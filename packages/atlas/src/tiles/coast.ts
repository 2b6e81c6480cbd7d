import { type Bbox, bboxContains, type Position } from '@switchback/core';
import { type Extract, joinEndToEnd, type Polygon, ringContains, runsOf } from '../extract';
import { type MapFeature, signedArea } from './feature';

const cornersOf = ([west, south, east, north]: Bbox): Position[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

export const rectangleOf = (bbox: Bbox): Polygon => [[...cornersOf(bbox), [bbox[0], bbox[1]]]];

/** The nearest point on the box's rim, and how far round it lies: 0 to 4, anticlockwise from the south-west. */
function onRim([west, south, east, north]: Bbox, [lon, lat]: Position): { at: Position; round: number } {
  const x = Math.min(1, Math.max(0, (lon - west) / (east - west)));
  const y = Math.min(1, Math.max(0, (lat - south) / (north - south)));
  const gaps = [y, 1 - x, 1 - y, x];
  const side = gaps.indexOf(Math.min(...gaps));
  const at: Position =
    side % 2
      ? [side === 1 ? east : west, south + y * (north - south)]
      : [west + x * (east - west), side === 0 ? south : north];
  return { at, round: side + [x, y, 1 - x, 1 - y][side]! };
}

/** The stretches of a line that lie in the box, each with the point before and after it. */
function stretchesWithin(bbox: Bbox, line: Position[]): Position[][] {
  const stretches: Position[][] = [];
  for (const [i, position] of line.entries()) {
    const wasInside = i > 0 && bboxContains(bbox, line[i - 1]!);
    if (wasInside) stretches.at(-1)!.push(position);
    else if (bboxContains(bbox, position)) stretches.push(line.slice(Math.max(0, i - 1), i + 1));
  }
  return stretches;
}

/** A coastline has its land on the left, so going anticlockwise along the rim from each end closes the land. */
function closeAlongRim(bbox: Bbox, coasts: Position[][]): Position[][] {
  const pieces = coasts.map((line) => ({
    line,
    start: onRim(bbox, line[0]!),
    end: onRim(bbox, line.at(-1)!),
  }));
  const unused = new Set(pieces);
  const rings: Position[][] = [];
  for (const first of unused) {
    const parts: Position[][] = [];
    for (let piece = first; unused.delete(piece);) {
      const from = piece.end.round;
      const ahead = ({ start }: typeof piece): number => (start.round - from + 4) % 4;
      parts.push([piece.start.at], piece.line, [piece.end.at]);
      piece = pieces.reduce((a, b) => (ahead(b) < ahead(a) ? b : a));
      for (let corner = Math.floor(from) + 1; corner < from + ahead(piece); corner++)
        parts.push([cornersOf(bbox)[corner % 4]!]);
    }
    rings.push([...parts.flat(), first.start.at]);
  }
  return rings;
}

/** The region's sea, with its land on top. With no coastline in it, all of it is land. */
export function groundOf(extract: Extract): MapFeature[] {
  const { bbox } = extract;
  const parts = [...extract.ways.values()]
    .filter(({ tags }) => tags.natural === 'coastline')
    .map(({ nodeIds }) => nodeIds);
  const lines = joinEndToEnd(parts, true).flatMap((ids) => runsOf(extract, ids));
  const isClosed = ({ nodeIds }: (typeof lines)[number]): boolean => nodeIds[0] === nodeIds.at(-1);
  const closed = lines.filter(isClosed).map(({ line }) => line);
  const open = lines.filter((run) => !isClosed(run)).flatMap(({ line }) => stretchesWithin(bbox, line));
  const land = [...closeAlongRim(bbox, open), ...closed.filter((ring) => signedArea(ring) > 0)].map(
    (ring) => [ring],
  );
  for (const lagoon of closed.filter((ring) => signedArea(ring) < 0))
    land.find(([outer]) => ringContains(outer!, lagoon[0]!))?.push(lagoon);

  const ground = (kind: 'sea' | 'land', polygon: Polygon): MapFeature => ({
    layer: 'ground',
    minZoom: 0,
    properties: { kind },
    shape: { type: 'MultiPolygon', coordinates: [polygon] },
  });
  return [
    ground(land.length > 0 ? 'sea' : 'land', rectangleOf(bbox)),
    ...land.map((polygon) => ground('land', polygon)),
  ];
}
