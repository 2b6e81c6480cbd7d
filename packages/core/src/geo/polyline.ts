import { simplifyLine } from './line';
import type { Position } from './sphere';

const STEPS_PER_DEGREE = 1e5;

function encodeNumber(value: number): string {
  let rest = value < 0 ? ~(value << 1) : value << 1;
  let text = '';
  for (; rest >= 32; rest >>= 5) text += String.fromCharCode((32 | (rest & 31)) + 63);
  return text + String.fromCharCode(rest + 63);
}

/** Writes a line, without heights, in the common "encoded polyline" format at about 1 m precision. */
export function encodePolyline(line: readonly Position[]): string {
  let text = '';
  let lastLon = 0;
  let lastLat = 0;
  for (const position of line) {
    const lon = Math.round(position[0] * STEPS_PER_DEGREE);
    const lat = Math.round(position[1] * STEPS_PER_DEGREE);
    text += encodeNumber(lat - lastLat) + encodeNumber(lon - lastLon);
    lastLon = lon;
    lastLat = lat;
  }
  return text;
}

export function decodePolyline(text: string): Position[] {
  let index = 0;
  const nextNumber = (): number => {
    let value = 0;
    for (let shift = 0, chunk = 32; chunk >= 32; shift += 5) {
      chunk = text.charCodeAt(index++) - 63;
      value |= (chunk & 31) << shift;
    }
    return value & 1 ? ~(value >> 1) : value >> 1;
  };
  const line: Position[] = [];
  for (let lon = 0, lat = 0; index < text.length;) {
    lat += nextNumber();
    lon += nextNumber();
    line.push([lon / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
  }
  return line;
}

/** An outline strays from its line by at most this share of the outing's length, or by the floor below. */
const OUTLINE_TOLERANCE = 1 / 800;
const MIN_OUTLINE_TOLERANCE_M = 4;

/** A line with just enough points for a thumbnail or an overview map, encoded. */
export function outlineOf(line: readonly Position[], outingLengthM: number): string {
  return encodePolyline(
    simplifyLine(line, Math.max(MIN_OUTLINE_TOLERANCE_M, outingLengthM * OUTLINE_TOLERANCE)),
  );
}
