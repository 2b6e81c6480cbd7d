import { type Bbox, bboxWidthDeg, mercatorX, mercatorY, type Position } from '@switchback/core';

export const RELIEF_SHAPES = {
  square: { width: 240, height: 240 },
  wide: { width: 800, height: 400 },
} as const;
export type ReliefShape = keyof typeof RELIEF_SHAPES;

/** The ground in a trail's picture. The server shades it, and the app draws the route on it. */
export interface ReliefFrame {
  /** The top left corner, in Web Mercator's unit square. */
  left: number;
  top: number;
  /** Pixels for the whole width of the world. */
  scale: number;
  width: number;
  height: number;
}

/** The share of the picture that the route may fill. */
const FILL = 0.74;
/** Even a short stroll shows about a kilometre of ground. */
const MIN_SPAN = 1 / 30_000;

export function reliefFrame(bbox: Bbox, shape: ReliefShape): ReliefFrame {
  const { width, height } = RELIEF_SHAPES[shape];
  const spanX = bboxWidthDeg(bbox) / 360;
  const spanY = mercatorY(bbox[1]) - mercatorY(bbox[3]);
  const scale = FILL * Math.min(width / Math.max(spanX, MIN_SPAN), height / Math.max(spanY, MIN_SPAN));
  return {
    left: mercatorX(bbox[0]) + (spanX - width / scale) / 2,
    top: mercatorY(bbox[3]) + (spanY - height / scale) / 2,
    scale,
    width,
    height,
  };
}

export function pixelInFrame(
  { left, top, scale }: ReliefFrame,
  [lon, lat]: Position,
): [x: number, y: number] {
  return [((mercatorX(lon) - left + 1) % 1) * scale, (mercatorY(lat) - top) * scale];
}
