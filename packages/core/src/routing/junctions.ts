import { bearingDeg, type Position } from '../geo';
import type { Junction } from '../trail';
import { arcsLeaving, type PathGraph, positionOnEdge, wayOf } from './graph';
import { arcOf, type Stretch, stretchLengthM, stretchOfArc } from './stretch';

/** A walker judges a path by where it is this far on, not by its first kink. */
const SIGHT_M = 20;
/** A branch that ends within this distance is seen to lead nowhere. */
const STUB_M = 15;

/** Follows an arc, and on over plain joins, for up to `SIGHT_M`. */
function lookAlong(graph: PathGraph, first: number): { position: Position; isStub: boolean } {
  for (let arc = first, goneM = 0; ;) {
    const { edge, fromM, toM } = stretchOfArc(graph, arc);
    const stepM = Math.min(SIGHT_M - goneM, Math.abs(toM - fromM));
    goneM += Math.abs(toM - fromM);
    const onward = arcsLeaving(graph, graph.arcTail[arc ^ 1]!);
    if (goneM >= SIGHT_M || onward.length !== 2) {
      const position = positionOnEdge(graph, edge, toM < fromM ? fromM - stepM : stepM);
      return { position, isStub: onward.length === 1 && goneM < STUB_M };
    }
    arc = onward[0] === (arc ^ 1) ? onward[1]! : onward[0]!;
  }
}

/** Where a route is `SIGHT_M` after the start of a stretch (`step` 1), or before its end (`step` -1). */
function lookAlongRoute(graph: PathGraph, route: readonly Stretch[], index: number, step: 1 | -1): Position {
  for (let i = index, leftM = SIGHT_M; ; i += step) {
    const stretch = route[i]!;
    const lengthM = stretchLengthM(stretch);
    // Past a turn-round the route would lead back to the junction itself.
    if (lengthM >= leftM || !route[i + step] || arcOf(route[i + step]!) === (arcOf(stretch) ^ 1)) {
      const share = Math.min(1, leftM / lengthM);
      const { edge, fromM, toM } = stretch;
      return positionOnEdge(graph, edge, fromM + (toM - fromM) * (step > 0 ? share : 1 - share));
    }
    leftM -= lengthM;
  }
}

function isMinor(graph: PathGraph, arc: number): boolean {
  const { kind } = wayOf(graph, arc >> 1);
  return kind === 'driveway' || kind === 'sidewalk';
}

/** The places along a route where a traveller could take another path. */
export function junctionsOf(graph: PathGraph, route: readonly Stretch[]): Junction[] {
  const junctions: Junction[] = [];
  let atM = 0;
  for (let i = 1; i < route.length; i++) {
    const before = route[i - 1]!;
    atM += stretchLengthM(before);
    const back = arcOf(before) ^ 1;
    const onward = arcOf(route[i]!);
    if (back === onward || before.toM !== stretchOfArc(graph, back).fromM) continue;
    const arcs = arcsLeaving(graph, graph.arcTail[back]!);
    if (arcs.length < 3) continue;

    // Driveways and sidewalks are no choice, except to someone who is on one.
    const onMinor = isMinor(graph, back) || isMinor(graph, onward);
    const branches = [...arcs]
      .filter((arc) => arc !== back && arc !== onward && (onMinor || !isMinor(graph, arc)))
      .map((arc) => lookAlong(graph, arc))
      .filter(({ isStub }) => !isStub);
    if (branches.length === 0) continue;

    const here = positionOnEdge(graph, before.edge, before.toM);
    const course = (from: Position, to: Position): number => Math.round(bearingDeg(from, to)) % 360;
    junctions.push({
      atM: Math.round(atM * 10) / 10,
      bearingIn: course(lookAlongRoute(graph, route, i - 1, -1), here),
      bearingOut: course(here, lookAlongRoute(graph, route, i, 1)),
      branches: branches.map(({ position }) => course(here, position)),
      nameIn: wayOf(graph, before.edge).name,
      nameOut: wayOf(graph, onward >> 1).name,
    });
  }
  return junctions;
}
