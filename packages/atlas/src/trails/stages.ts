import { routeLengthM, type Stretch, stretchLengthM, type Travel } from '@switchback/core';
import type { Land } from './candidate';
import { positionOf, startOf } from './routes';

/** A day's effort, in level metres, and what a metre of climb adds to it. */
const DAY = { foot: { effortM: 24_000, climb: 6 }, bike: { effortM: 70_000, climb: 15 } };
/** A route is cut when it is this many days long. */
const LONGEST_DAY = 1.4;
/** A stage may end this share of a day early or late to end somewhere that can be reached. */
const LEEWAY = 0.4;
const TRAILHEAD_RADIUS_M = 300;

/** Cuts a line into days that end at trailheads. A line that fits in a day is its own single stage. */
export function stagesOf({ paths: { graph }, starts }: Land, travel: Travel, route: Stretch[]): Stretch[][] {
  const day = DAY[travel];
  const stops = route.map((stretch) => positionOf(graph, startOf([stretch])));
  const effortM = [0];
  route.forEach((stretch, i) => {
    const changeM = Math.abs((stops[i + 1]?.[2] ?? NaN) - (stops[i]![2] ?? NaN)) || 0;
    effortM.push(effortM[i]! + stretchLengthM(stretch) + (day.climb * changeM) / 2);
  });
  const totalM = effortM.at(-1)!;

  const stages: Stretch[][] = [];
  let first = 0;
  while (totalM - effortM[first]! > LONGEST_DAY * day.effortM) {
    const restM = totalM - effortM[first]!;
    const idealM = effortM[first]! + restM / Math.max(2, Math.round(restM / day.effortM));
    let best = { index: route.length, cost: Infinity };
    for (let index = first + 1; index < route.length; index++) {
      const missM = effortM[index]! - idealM;
      if (missM < -LEEWAY * day.effortM) continue;
      if (missM > LEEWAY * day.effortM && best.cost < Infinity) break;
      const remoteness = starts.isReachable(startOf([route[index]!]))
        ? Math.min(day.effortM / 8, starts.remoteness(stops[index]!, TRAILHEAD_RADIUS_M))
        : day.effortM;
      const cost = Math.abs(missM) / 2 + remoteness;
      if (cost < best.cost) best = { index, cost };
    }
    stages.push(route.slice(first, best.index));
    first = best.index;
  }
  return [...stages, route.slice(first)].filter((stage) => routeLengthM(stage) > 0);
}
