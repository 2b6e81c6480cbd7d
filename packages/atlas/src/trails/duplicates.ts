import type { Stretch } from '@switchback/core';
import { coverageOf, coveredM } from './routes';

/** Two trails are the same outing when they share this much of the shorter, and this much of the longer. */
const SHARE_OF_SHORTER = 0.8;
const SHARE_OF_LONGER = 0.6;

/** The ground that accepted trails cover, by edge, so that a check costs only the length of the newcomer. */
export class Coverage {
  private readonly onEdge = new Map<number, { trail: number; lengthM: number }[]>();
  private readonly lengthsM: number[] = [];
  private readonly names: string[] = [];

  /** Whether a route is the same outing as an accepted trail, or a mere part of one of its own name. */
  repeats(route: readonly Stretch[], name: string): boolean {
    const sharedM = new Map<number, number>();
    for (const [edge, ownM] of coverageOf(route)) {
      for (const { trail, lengthM } of this.onEdge.get(edge) ?? []) {
        sharedM.set(trail, (sharedM.get(trail) ?? 0) + Math.min(ownM, lengthM));
      }
    }
    const ownM = coveredM(route);
    return [...sharedM].some(
      ([trail, lengthM]) =>
        lengthM >= SHARE_OF_SHORTER * Math.min(ownM, this.lengthsM[trail]!) &&
        (this.names[trail] === name || lengthM >= SHARE_OF_LONGER * Math.max(ownM, this.lengthsM[trail]!)),
    );
  }

  add(route: readonly Stretch[], name: string): void {
    this.names.push(name);
    const trail = this.lengthsM.push(coveredM(route)) - 1;
    for (const [edge, lengthM] of coverageOf(route)) {
      this.onEdge.set(edge, [...(this.onEdge.get(edge) ?? []), { trail, lengthM }]);
    }
  }
}
