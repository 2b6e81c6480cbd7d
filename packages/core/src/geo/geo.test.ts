import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bboxCentre,
  bboxContains,
  bboxOfLine,
  bearingDeg,
  decodePolyline,
  distanceM,
  encodePolyline,
  latOfMercatorY,
  mercatorY,
  offsetBy,
  type Position,
  projectOnSegment,
  simplifyLine,
  unwrapLine,
} from '.';

const position = fc.tuple(
  fc.double({ min: -180, max: 180, noNaN: true }),
  fc.double({ min: -80, max: 80, noNaN: true }),
);
const metres = fc.integer({ min: -500, max: 500 });
const walk = fc
  .tuple(position, fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 40 }))
  .map(([start, steps]) =>
    steps.reduce<Position[]>((line, step) => [...line, offsetBy(line.at(-1)!, ...step)], [start]),
  );

test('a degree of latitude is 111.2 km, and east is 90°', () => {
  expect(distanceM([9, 47], [9, 48])).toBeCloseTo(111_195, 0);
  expect(bearingDeg([179.999, 0], [-179.999, 0])).toBeCloseTo(90);
});

test('a line across the antimeridian has a small box and draws as one line', () => {
  const line: Position[] = [
    [179, 10],
    [-179, 12],
  ];
  expect(bboxOfLine(line)).toEqual([179, 10, -179, 12]);
  expect(bboxCentre(bboxOfLine(line))).toEqual([180, 11]);
  expect(bboxContains(bboxOfLine(line), [0, 11])).toBe(false);
  expect(unwrapLine(line)).toEqual([
    [179, 10],
    [181, 12],
  ]);
});

test('polylines and Mercator round-trip', () => {
  expect(encodePolyline([[-120.2, 38.5]])).toBe('_p~iF~ps|U');
  fc.assert(
    fc.property(walk, (line) =>
      decodePolyline(encodePolyline(line)).every((decoded, i) => distanceM(decoded, line[i]!) < 1),
    ),
  );
  fc.assert(fc.property(position, ([, lat]) => Math.abs(latOfMercatorY(mercatorY(lat)) - lat) < 1e-9));
});

test('a simplified line stays within its tolerance of every point', () => {
  fc.assert(
    fc.property(walk, (line) => {
      const simple = simplifyLine(line, 100);
      return line.every((point) =>
        simple.slice(1).some((end, i) => projectOnSegment(point, simple[i]!, end).offsetM <= 100),
      );
    }),
  );
});
