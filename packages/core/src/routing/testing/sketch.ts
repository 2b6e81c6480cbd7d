import { offsetBy, type Position } from '../../geo';
import type { PathEdge } from '../builder';
import { roundPosition } from '../graph';
import { Direction, type Way } from '../way';

/** A position so many metres east and north of a point in the Alps. */
export function at(eastM: number, northM: number, eleM?: number): Position {
  const [lon, lat] = offsetBy([9.5, 47.1], eastM, northM);
  return roundPosition(eleM === undefined ? [lon, lat] : [lon, lat, eleM]);
}

export function edge(way: Partial<Way>, ...line: Position[]): PathEdge {
  return {
    way: {
      kind: 'path',
      name: null,
      surface: 'natural',
      hikeGrade: 0,
      bikeGrade: null,
      access: { foot: Direction.both, bike: Direction.both },
      marked: { foot: false, bike: false },
      ...way,
    },
    line,
  };
}
