import type { Bbox, Position } from '@switchback/core';

export type Tags = Record<string, string>;

/** Far above real OpenStreetMap ids, so that the sample and real regions can share a catalog. */
const FIRST_ID = 900_000_000_000;

/** Writes OSM XML. Its text is our own, and holds nothing that needs escaping. */
export class OsmDocument {
  readonly #nodes = new Map<string, { id: number; tags: Tags }>();
  readonly #ways: string[] = [];
  readonly #relations: string[] = [];

  /** Lines that pass the same position share its node, and so are joined. */
  node([lon, lat]: Position, tags: Tags = {}): number {
    const place = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
    const node = this.#nodes.get(place) ?? { id: FIRST_ID + this.#nodes.size, tags: {} };
    this.#nodes.set(place, node);
    Object.assign(node.tags, tags);
    return node.id;
  }

  way(line: Position[], tags: Tags = {}): number {
    const id = FIRST_ID + this.#ways.length;
    this.#ways.push(
      `<way id="${id}">${line.map((position) => `<nd ref="${this.node(position)}"/>`).join('')}${tagsXml(tags)}</way>`,
    );
    return id;
  }

  relation(members: [wayId: number, role: string][], tags: Tags): void {
    const membersXml = members
      .map(([id, role]) => `<member type="way" ref="${id}" role="${role}"/>`)
      .join('');
    this.#relations.push(
      `<relation id="${FIRST_ID + this.#relations.length}">${membersXml}${tagsXml(tags)}</relation>`,
    );
  }

  area(rings: Position[][], tags: Tags): void {
    if (rings.length === 1) this.way(rings[0]!, tags);
    else
      this.relation(
        rings.map((ring, i) => [this.way(ring), i === 0 ? 'outer' : 'inner']),
        { type: 'multipolygon', ...tags },
      );
  }

  toXml([west, south, east, north]: Bbox): string {
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<osm version="0.6" generator="Switchback">',
      `<bounds minlon="${west}" minlat="${south}" maxlon="${east}" maxlat="${north}"/>`,
      ...[...this.#nodes].map(([place, { id, tags }]) => `<node id="${id}" ${place}>${tagsXml(tags)}</node>`),
      ...this.#ways,
      ...this.#relations,
      '</osm>',
    ].join('\n');
  }
}

function tagsXml(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}
