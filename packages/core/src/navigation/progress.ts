import type { Course, Pass } from './course';

/**
 * One reading of where on the course the walker is. A position alone cannot tell the legs of an out-and-back or a
 * figure of eight apart, so several readings are kept, each with a cost for how badly it explains the walk so far.
 */
export interface Guess extends Pass {
  reversed: boolean;
  cost: number;
}

// Costs are in metres of walking that a reading fails to explain.
const COST_OF_SKIPPING = 80;
const COST_OF_TURNING_BACK = 90;
const COST_OF_JOINING_MIDWAY = 25;
const COST_OF_STARTING_REVERSED = 12;
/** Small, and only there to prefer the planned direction where both explain the walk equally. */
const COST_PER_METRE_REVERSED = 0.02;
/** Walking one metre this far to the side of the line costs one. */
const OFFSET_SCALE_M = 15;
const MAX_GUESSES = 12;

function bestOf(passes: readonly Pass[], costOf: (pass: Pass, reversed: boolean) => number): Guess[] {
  const guesses: Guess[] = [];
  for (const pass of passes) {
    const { atM, offsetM } = pass;
    guesses.push(
      { atM, offsetM, reversed: false, cost: costOf(pass, false) },
      { atM, offsetM, reversed: true, cost: costOf(pass, true) },
    );
  }
  return guesses.sort((a, b) => a.cost - b.cost).slice(0, MAX_GUESSES);
}

/** The first readings. People mostly start at the start, and go the way that was planned. */
export function firstGuesses(course: Course, passes: readonly Pass[]): Guess[] {
  return bestOf(passes, ({ atM, offsetM }, reversed) => {
    const share = (reversed ? course.lengthM - atM : atM) / (course.lengthM || 1);
    const lateStart = Math.min(COST_OF_JOINING_MIDWAY, (share * course.lengthM) / 4) + share;
    return offsetM / 4 + lateStart + (reversed ? COST_OF_STARTING_REVERSED : 0);
  });
}

/** The readings after the walker has moved `movedM`, best first. */
export function nextGuesses(before: readonly Guess[], passes: readonly Pass[], movedM: number): Guess[] {
  const floor = before[0]!.cost;
  const weighedM = Math.min(movedM, OFFSET_SCALE_M * 2);
  return bestOf(passes, ({ atM, offsetM }, reversed) => {
    let cost = Infinity;
    for (const from of before) {
      const progressM = reversed ? from.atM - atM : atM - from.atM;
      const mismatch = Math.abs(progressM - movedM);
      const step =
        from.reversed === reversed
          ? Math.min(mismatch, COST_OF_SKIPPING)
          : COST_OF_TURNING_BACK + Math.min(mismatch, COST_OF_SKIPPING) / 4;
      cost = Math.min(cost, from.cost - floor + step);
    }
    return cost + weighedM * (offsetM / OFFSET_SCALE_M + (reversed ? COST_PER_METRE_REVERSED : 0));
  });
}
