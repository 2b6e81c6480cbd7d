import type { LatLon } from '../geo';

export const PLACE_KINDS = ['city', 'town', 'village', 'hamlet', 'summit', 'hut', 'lake', 'park'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Somewhere that people search for by name. */
export interface Place extends LatLon {
  id: string;
  /** The place's own name, such as "Malbun". */
  name: string;
  /** What tells it from its namesakes, such as "Triesenberg, Liechtenstein". Empty when unknown. */
  areaName: string;
  kind: PlaceKind;
  /** How well known it is, from 0 (a farmstead) to 1 (a metropolis). */
  importance: number;
  eleM: number | null;
}
