import { interpolate, type Position, simplifyLine } from '@switchback/core';
import { contours } from 'd3-contour';
import { CELL_COUNT, GRID, positionAt, positionOf } from './grid';

const MIN_RING_POINTS = 14;

/** The polygons, as rings, in which a field is positive. */
export function areasWhere(field: (cell: number) => number): Position[][][] {
  const values = Array.from({ length: CELL_COUNT }, (_, cell) => field(cell));
  const { coordinates } = contours().size([GRID.width, GRID.height]).contour(values, 0);
  // d3-contour puts a cell's value at its middle.
  const toRing = (ring: number[][]): Position[] =>
    simplifyLine(
      ring.map(([x, y]) => positionAt(x! - 0.5, y! - 0.5)),
      2,
    );
  return coordinates
    .filter(([outer]) => outer!.length >= MIN_RING_POINTS)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_POINTS).map(toRing));
}

function cutCorners(line: Position[]): Position[] {
  const cut = line
    .slice(1)
    .flatMap((end, i) => [interpolate(line[i]!, end, 0.25), interpolate(line[i]!, end, 0.75)]);
  return [line[0]!, ...cut.slice(1, -1), line.at(-1)!];
}

/** A flowing line through a run of cells, with its ends left in place. */
export function lineThrough(cells: number[]): Position[] {
  return simplifyLine(cutCorners(cutCorners(simplifyLine(cells.map(positionOf), 9))), 0.7);
}
