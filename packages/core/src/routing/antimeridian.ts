import type { Bbox } from '../geo';

/** The box itself, or its two halves when it crosses the antimeridian. */
export function splitAtAntimeridian([west, south, east, north]: Bbox): Bbox[] {
  return west <= east
    ? [[west, south, east, north]]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];
}
