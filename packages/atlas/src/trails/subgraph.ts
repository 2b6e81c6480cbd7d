import { arcsLeaving, type PathGraph, type Stretch, stretchOfArc } from '@switchback/core';
import FlatQueue from 'flatqueue';

/** What an arc costs for each of its metres. */
export type ArcFactor = (arc: number) => number;

interface Reach {
  /** The vertices in the order of their cost. */
  order: number[];
  arcInto: Map<number, number>;
}

/** Some of a graph's edges, such as those of one signed route, taken by how they join and not by their order. */
export class Subgraph {
  readonly edges: ReadonlySet<number>;
  readonly lengthM: number;

  constructor(
    readonly graph: PathGraph,
    edges: Iterable<number>,
  ) {
    this.edges = new Set(edges);
    this.lengthM = [...this.edges].reduce((sumM, edge) => sumM + graph.edgeLengthM[edge]!, 0);
  }

  arcsAt(vertex: number): number[] {
    return [...arcsLeaving(this.graph, vertex)].filter((arc) => this.edges.has(arc >> 1));
  }

  vertices(): number[] {
    const { arcTail } = this.graph;
    return [...new Set([...this.edges].flatMap((edge) => [arcTail[2 * edge]!, arcTail[2 * edge + 1]!]))];
  }

  looseEnds(): number[] {
    return this.vertices().filter((vertex) => this.arcsAt(vertex).length === 1);
  }

  /** Its connected pieces, longest first. */
  pieces(): Subgraph[] {
    const seen = new Set<number>();
    const pieces: Subgraph[] = [];
    for (const seed of this.vertices()) {
      if (seen.has(seed)) continue;
      const { order } = this.spread(seed);
      for (const vertex of order) seen.add(vertex);
      const arcs = order.flatMap((vertex) => this.arcsAt(vertex));
      pieces.push(
        new Subgraph(
          this.graph,
          arcs.map((arc) => arc >> 1),
        ),
      );
    }
    return pieces.sort((a, b) => b.lengthM - a.lengthM);
  }

  /** What is left when every dead end is cut back. */
  withoutDeadEnds(): Subgraph {
    const edges = new Set(this.edges);
    const open = this.looseEnds();
    for (let vertex = open.pop(); vertex !== undefined; vertex = open.pop()) {
      const [arc, other] = this.arcsAt(vertex).filter((each) => edges.has(each >> 1));
      if (arc === undefined || other !== undefined) continue;
      edges.delete(arc >> 1);
      open.push(this.graph.arcTail[arc ^ 1]!);
    }
    return new Subgraph(this.graph, edges);
  }

  furthestFrom(vertex: number): number {
    return this.spread(vertex).order.at(-1)!;
  }

  /** The cheapest way between two vertices of one piece. */
  route(from: number, to: number, factor?: ArcFactor): Stretch[] {
    const { arcInto } = this.spread(from, factor);
    const route: Stretch[] = [];
    for (let arc = arcInto.get(to); arc !== undefined; arc = arcInto.get(this.graph.arcTail[arc]!)) {
      route.push(stretchOfArc(this.graph, arc));
    }
    return route.reverse();
  }

  private spread(from: number, factor: ArcFactor = () => 1): Reach {
    const costs = new Map([[from, 0]]);
    const settled = new Set<number>();
    const arcInto = new Map<number, number>();
    const queue = new FlatQueue();
    queue.push(from, 0);
    for (let vertex = queue.pop(); vertex !== undefined; vertex = queue.pop()) {
      if (settled.has(vertex)) continue;
      settled.add(vertex);
      for (const arc of this.arcsAt(vertex)) {
        const next = this.graph.arcTail[arc ^ 1]!;
        const cost = costs.get(vertex)! + this.graph.edgeLengthM[arc >> 1]! * factor(arc);
        if (cost >= (costs.get(next) ?? Infinity)) continue;
        costs.set(next, cost);
        arcInto.set(next, arc);
        queue.push(next, cost);
      }
    }
    return { order: [...settled], arcInto };
  }
}
