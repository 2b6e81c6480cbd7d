import FlatQueue from 'flatqueue';
import { EARTH_RADIUS_M, type Position, RADIANS_PER_DEGREE } from '../geo';
import { type PathGraph, pointOf, positionOnEdge, tailPointOf, vertexCountOf } from './graph';
import { type Spot, type Stretch, stretchOfArc } from './stretch';

export interface Route {
  stretches: Stretch[];
  /** In metres of ideal path. */
  cost: number;
}

/** Covers the rounding of lengths and positions, so that the straight line never overestimates. */
const BOUND_SHARE = 0.999;
const BOUND_SLACK_M = 0.5;

const BEACON_COUNT = 8;

/** Metres from the Earth's centre. A chord is a lower bound that costs one root and knows no antimeridian. */
function cartesian([lon, lat]: Position): [number, number, number] {
  const ringM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    ringM * Math.cos(lon * RADIANS_PER_DEGREE),
    ringM * Math.sin(lon * RADIANS_PER_DEGREE),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** A* and Dijkstra between spots. Its tables are kept and stamped, so a search costs only what it visits. */
export class Search {
  private readonly xyz: Float64Array;
  private readonly costTo: Float64Array;
  /** The arc by which each vertex was reached, or its complement (~arc) where that is the start's own edge. */
  private readonly reachedBy: Int32Array;
  /** `stamp` for a vertex that this search has reached, and one more once it is settled. */
  private readonly stamps: Uint32Array;
  private readonly queue = new FlatQueue();
  private stamp = 0;
  /** For each of a few vertices on the rim of the network, the cost from it to every vertex. */
  private beacons: Float64Array[] = [];
  private settledByAStar = 0;

  constructor(
    private readonly graph: PathGraph,
    private readonly arcCosts: Float64Array,
  ) {
    const count = vertexCountOf(graph);
    this.xyz = new Float64Array(3 * count);
    this.costTo = new Float64Array(count);
    this.reachedBy = new Int32Array(count);
    this.stamps = new Uint32Array(count);
    for (let vertex = 0; vertex < count; vertex++) {
      const arc = graph.outArcs[graph.firstOut[vertex]!]!;
      this.xyz.set(cartesian(pointOf(graph, tailPointOf(graph, arc))), 3 * vertex);
    }
  }

  between(from: Spot, to: Spot, maxCost: number): Route | null {
    this.spread(from, to, maxCost);
    return this.trace(from, to, maxCost);
  }

  toMany(from: Spot, targets: readonly Spot[], maxCost: number): (Route | null)[] {
    this.spread(from, null, maxCost);
    return targets.map((to) => this.trace(from, to, maxCost));
  }

  /**
   * The straight line is a weak bound where costs are mostly climb. Beacons give a far better one by the
   * triangle inequality, at the price of a full search each, so they are made only once A* has spent as much.
   */
  prepareIfWorthwhile(near: Spot): void {
    const { graph, costTo, stamps } = this;
    if (this.beacons.length > 0 || this.settledByAStar < BEACON_COUNT * costTo.length) return;
    const costsFrom = (spot: Spot): Float64Array => {
      this.spread(spot, null, Infinity);
      return costTo.map((cost, vertex) => (stamps[vertex] === this.stamp + 1 ? cost : Infinity));
    };
    let remoteness = costsFrom(near);
    while (this.beacons.length < BEACON_COUNT) {
      let furthest = 0;
      for (let vertex = 0, most = -1; vertex < remoteness.length; vertex++) {
        if (remoteness[vertex]! > most && remoteness[vertex]! < Infinity)
          most = remoteness[(furthest = vertex)]!;
      }
      const { edge, fromM } = stretchOfArc(graph, graph.outArcs[graph.firstOut[furthest]!]!);
      const beacon = costsFrom({ edge, atM: fromM });
      remoteness = remoteness.map((cost, vertex) => Math.min(cost, beacon[vertex]!));
      this.beacons.push(beacon);
    }
  }

  /** The beacons that reach the goal, with their cost to it. Those that bound this trip best come first. */
  private beaconsFor(from: Spot, goal: Spot): { costs: Float64Array; toGoal: number }[] {
    const { graph } = this;
    const costOf = (costs: Float64Array, { edge, atM }: Spot): number =>
      Math.min(
        costs[graph.arcTail[2 * edge]!]! + this.costAlong(edge, 0, atM),
        costs[graph.arcTail[2 * edge + 1]!]! + this.costAlong(edge, graph.edgeLengthM[edge]!, atM),
      );
    return this.beacons
      .map((costs) => ({ costs, toGoal: costOf(costs, goal), toStart: costOf(costs, from) }))
      .filter(({ toGoal, toStart }) => toGoal + toStart < Infinity)
      .sort((a, b) => b.toGoal - b.toStart - (a.toGoal - a.toStart));
  }

  private costAlong(edge: number, fromM: number, toM: number): number {
    if (fromM === toM) return 0;
    const share = Math.abs(toM - fromM) / this.graph.edgeLengthM[edge]!;
    return share * this.arcCosts[2 * edge + (toM < fromM ? 1 : 0)]!;
  }

  /** The cost of reaching a spot by entering its edge along `arc`. */
  private costVia(arc: number, to: Spot): number {
    const vertex = this.graph.arcTail[arc]!;
    if (this.stamps[vertex] !== this.stamp + 1) return Infinity;
    return this.costTo[vertex]! + this.costAlong(to.edge, stretchOfArc(this.graph, arc).fromM, to.atM);
  }

  private spread(from: Spot, goal: Spot | null, maxCost: number): void {
    const { graph, arcCosts, xyz, costTo, reachedBy, stamps, queue } = this;
    const { arcTail, firstOut, outArcs } = graph;
    const reached = (this.stamp += 2);
    const settled = reached + 1;
    const [goalX, goalY, goalZ] = goal ? cartesian(positionOnEdge(graph, goal.edge, goal.atM)) : [0, 0, 0];
    const pull = goal ? BOUND_SHARE : 0;
    const goalStart = goal ? arcTail[2 * goal.edge]! : -1;
    const goalEnd = goal ? arcTail[2 * goal.edge + 1]! : -1;
    let limit =
      goal?.edge === from.edge ? Math.min(maxCost, this.costAlong(from.edge, from.atM, goal.atM)) : maxCost;

    const [first, second] = goal ? this.beaconsFor(from, goal) : [];

    const reach = (vertex: number, cost: number, by: number): void => {
      stamps[vertex] = reached;
      costTo[vertex] = cost;
      reachedBy[vertex] = by;
      const x = xyz[3 * vertex]! - goalX;
      const y = xyz[3 * vertex + 1]! - goalY;
      const z = xyz[3 * vertex + 2]! - goalZ;
      const straight = pull * Math.sqrt(x * x + y * y + z * z);
      const bound =
        first && second
          ? Math.max(straight, first.toGoal - first.costs[vertex]!, second.toGoal - second.costs[vertex]!)
          : straight;
      queue.push(vertex, cost + bound);
    };

    queue.clear();
    for (const arc of [2 * from.edge, 2 * from.edge + 1]) {
      const vertex = arcTail[arc ^ 1]!;
      const cost = this.costAlong(from.edge, from.atM, stretchOfArc(graph, arc).toM);
      if (cost < (stamps[vertex] === reached ? costTo[vertex]! : Infinity)) reach(vertex, cost, ~arc);
    }
    while (queue.length > 0 && queue.peekValue()! <= limit + BOUND_SLACK_M) {
      const vertex = queue.pop()!;
      if (stamps[vertex] === settled) continue;
      stamps[vertex] = settled;
      if (goal) this.settledByAStar++;
      if (goal && (vertex === goalStart || vertex === goalEnd)) {
        limit = Math.min(limit, this.costVia(2 * goal.edge, goal), this.costVia(2 * goal.edge + 1, goal));
      }
      const costHere = costTo[vertex]!;
      for (let out = firstOut[vertex]!, end = firstOut[vertex + 1]!; out < end; out++) {
        const arc = outArcs[out]!;
        const next = arcTail[arc ^ 1]!;
        const stamp = stamps[next]!;
        if (stamp === settled) continue;
        const cost = costHere + arcCosts[arc]!;
        if (cost < (stamp === reached ? costTo[next]! : Infinity)) reach(next, cost, arc);
      }
    }
  }

  private trace(from: Spot, to: Spot, maxCost: number): Route | null {
    const { graph, reachedBy } = this;
    const direct = from.edge === to.edge ? this.costAlong(to.edge, from.atM, to.atM) : Infinity;
    const forward = this.costVia(2 * to.edge, to);
    const cost = Math.min(direct, forward, this.costVia(2 * to.edge + 1, to));
    if (cost === Infinity || cost > maxCost) return null;

    const stretches: Stretch[] = [];
    if (cost === direct) {
      stretches.push({ edge: to.edge, fromM: from.atM, toM: to.atM });
    } else {
      let arc = 2 * to.edge + (cost === forward ? 0 : 1);
      stretches.push({ ...stretchOfArc(graph, arc), toM: to.atM });
      while ((arc = reachedBy[graph.arcTail[arc]!]!) >= 0) stretches.push(stretchOfArc(graph, arc));
      stretches.push({ ...stretchOfArc(graph, ~arc), fromM: from.atM });
    }
    return { stretches: stretches.filter(({ fromM, toM }) => fromM !== toM).reverse(), cost };
  }
}
