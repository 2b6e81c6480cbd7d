import { bboxOfLine, METRES_PER_DEGREE, offsetBy, type Position, RADIANS_PER_DEGREE } from '@switchback/core';
import type { Elevation } from '../dem';
import type { Extract, OsmNode, OsmRelation, OsmWay, Tags } from '../extract';
import { buildPaths } from '../paths';
import { buildGazetteer } from '../places';
import { buildTrails } from '../trails';

/** Metres east and north of a point in the Alps. */
export type Point = [eastM: number, northM: number];
type HeightAt = (eastM: number, northM: number) => number;

const ORIGIN: Position = [9.3, 47.1];

export const at = ([eastM, northM]: Point): Position => offsetBy(ORIGIN, eastM, northM);

export const square = ([x, y]: Point, sideM: number): Point[] => [
  [x, y],
  [x + sideM, y],
  [x + sideM, y + sideM],
  [x, y + sideM],
  [x, y],
];

export function terrain(heightAt: HeightAt = () => NaN): Elevation {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(ORIGIN[1] * RADIANS_PER_DEGREE);
  return {
    hasData: !Number.isNaN(heightAt(0, 0)),
    metresAt: (lon, lat) => heightAt((lon - ORIGIN[0]) * metresPerLon, (lat - ORIGIN[1]) * METRES_PER_DEGREE),
  };
}

/** A hand-drawn extract. Ways that pass the same point share its node. */
export class Sketch implements Extract {
  readonly nodes = new Map<number, OsmNode>();
  readonly ways = new Map<number, OsmWay>();
  readonly relations = new Map<number, OsmRelation>();
  private readonly ids = new Map<string, number>();
  private readonly positions = new Map<number, Position>();
  bbox = bboxOfLine([at([-5000, -5000]), at([5000, 5000])]);

  positionOf = (nodeId: number): Position | undefined => this.positions.get(nodeId);

  node(point: Point, tags?: Tags): number {
    const id = this.ids.get(point.join()) ?? this.ids.size + 1;
    const [lon, lat] = at(point);
    this.ids.set(point.join(), id);
    this.positions.set(id, [lon, lat]);
    if (tags) this.nodes.set(id, { id, lon, lat, tags });
    return id;
  }

  way(tags: Tags, ...points: Point[]): number {
    const id = this.ways.size + 1;
    this.ways.set(id, { id, tags, nodeIds: points.map((point) => this.node(point)) });
    return id;
  }

  path(tags: Tags, ...points: Point[]): number {
    return this.way({ highway: 'path', ...tags }, ...points);
  }

  relation(tags: Tags, ...members: (number | [ref: number, role: string])[]): void {
    const id = this.relations.size + 1;
    const refs = members.map((member): [number, string] =>
      typeof member === 'number' ? [member, ''] : member,
    );
    this.relations.set(id, { id, tags, members: refs.map(([ref, role]) => ({ type: 'way', ref, role })) });
  }

  /** A village with a car park. */
  village(name: string, [x, y]: Point): this {
    this.node([x + 200, y + 200], { place: 'village', name });
    this.node([x + 5, y + 5], { amenity: 'parking' });
    return this;
  }

  /** Leaves a node out, as the edge of an extract does. */
  cutAt(point: Point): void {
    this.positions.delete(this.node(point));
  }

  catalog(heightAt?: HeightAt) {
    const elevation = terrain(heightAt);
    return buildTrails({ paths: buildPaths(this, elevation), gazetteer: buildGazetteer(this, elevation) });
  }
}
