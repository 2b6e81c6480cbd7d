import { RADIANS_PER_DEGREE } from './sphere';

/** Web Mercator scaled to the unit square: x grows eastward from 180° W, y southward from 85° N. */
export function mercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

export function mercatorY(lat: number): number {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return Math.min(1, Math.max(0, y));
}

export function lonOfMercatorX(x: number): number {
  return (x - 0.5) * 360;
}

export function latOfMercatorY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
