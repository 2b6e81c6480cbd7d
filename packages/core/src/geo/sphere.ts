/** Longitude, latitude and, where it is known, metres above sea level: GeoJSON's order. */
export type Position = [lon: number, lat: number, ele?: number];

export interface LatLon {
  lat: number;
  lon: number;
}

/** The mean radius of the WGS 84 ellipsoid. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Brings an angle, a longitude or a difference of longitudes into -180..180. */
export function wrapDegrees(degrees: number): number {
  return degrees >= -180 && degrees <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

export function haversineM(lon1: number, lat1: number, lon2: number, lat2: number): number {
  const sinLat = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(sinLat * sinLat + cosines * sinLon * sinLon)));
}

export function distanceM(a: Position, b: Position): number {
  return haversineM(a[0], a[1], b[0], b[1]);
}

/** The compass course at `from` towards `to`: 0 is north, 90 is east. */
export function bearingDeg(from: Position, to: Position): number {
  const lat1 = from[1] * RADIANS_PER_DEGREE;
  const lat2 = to[1] * RADIANS_PER_DEGREE;
  const dLon = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const east = Math.sin(dLon) * Math.cos(lat2);
  const north = Math.cos(lat1) * Math.sin(lat2) - Math.sin(lat1) * Math.cos(lat2) * Math.cos(dLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Moves a position by a short distance, over which the ground can be taken as flat. */
export function offsetBy([lon, lat]: Position, eastM: number, northM: number): Position {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return [wrapDegrees(lon + eastM / metresPerLon), lat + northM / METRES_PER_DEGREE];
}

export function toPosition({ lon, lat }: LatLon): Position {
  return [lon, lat];
}
