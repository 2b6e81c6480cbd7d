import { createHash } from 'node:crypto';
import { foldText, type Position, type RouteType } from '@switchback/core';
import type { Gazetteer, Landmark } from '../places';

/** A short, stable stand-in for a name inside an id. */
export function nameKey(name: string): string {
  return createHash('sha256').update(foldText(name)).digest('hex').slice(0, 6);
}

const LEG_SEPARATOR = /\s+(?:[-–—]|<?[-=]+>|[→↔])\s+/;
const END_RADIUS_M = 1500;

/** The places of a name such as "Steg - Malbun". A name of any other form is its own single part. */
export const partsOf = (name: string): string[] => name.split(LEG_SEPARATOR);

/**
 * Makes an "A - B" name read in the direction of travel, and spells each place as the map does, since route
 * names are often typed without accents.
 */
export function orientName(gazetteer: Gazetteer, name: string, start: Position, far: Position): string {
  const parts = partsOf(name);
  // A name with a title, such as "Stage 5: A - B", belongs to its direction.
  if (parts.length < 2 || /[:\d]/.test(name)) return name;
  const around = [start, far].map((end) => gazetteer.namesNear(end, END_RADIUS_M));
  const distanceM = (part: string, end: 0 | 1): number => {
    const folded = ` ${foldText(part)} `;
    return around[end]!.find(({ item }) => folded.includes(` ${foldText(item)} `))?.distanceM ?? END_RADIUS_M;
  };
  const [first, last] = [parts[0]!, parts.at(-1)!];
  if (distanceM(first, 1) + distanceM(last, 0) < distanceM(first, 0) + distanceM(last, 1)) parts.reverse();

  const spellings = new Map(
    gazetteer
      .namesNear(start, 4 * END_RADIUS_M)
      .concat(around[1]!)
      .map(({ item }) => [foldText(item), item]),
  );
  return parts.map((part) => spellings.get(foldText(part)) ?? part).join(' – ');
}

/** "Augstenberg Loop from Malbun". */
export function generatedName(goal: Landmark, routeType: RouteType, from: string | null): string {
  const title = routeType === 'loop' ? `${goal.name} Loop` : goal.name;
  const repeatsGoal = from !== null && foldText(from) === foldText(goal.name);
  if (from !== null && !repeatsGoal) return `${title} from ${from}`;
  return routeType === 'loop' ? title : `${title} Out and Back`;
}
