import { bboxCentre, bboxOfLine, distanceM, type Position, roundPosition } from '@switchback/core';
import { areasOf, type Extract, type Polygon, type Tags } from '../extract';

/** A node or an area, taken as a thing at one place. */
export interface Feature {
  /** "n", "w" or "r" and its OpenStreetMap id. */
  id: string;
  tags: Tags;
  name: string | null;
  position: Position;
  polygons: Polygon[];
  /** The points of its outer edge, or the node itself. */
  outline: Position[];
  /** The diagonal of its box. */
  sizeM: number;
}

export function featuresOf(extract: Extract, wanted: (tags: Tags) => boolean): Feature[] {
  const featureOf = (id: string, tags: Tags, outline: Position[], polygons: Polygon[]): Feature => {
    const box = bboxOfLine(outline);
    return {
      id,
      tags,
      name: tags.name?.trim() || null,
      position: roundPosition(bboxCentre(box)),
      polygons,
      outline: outline.map(roundPosition),
      sizeM: distanceM([box[0], box[1]], [box[2], box[3]]),
    };
  };
  const features: Feature[] = [];
  for (const { id, tags, lon, lat } of extract.nodes.values()) {
    if (wanted(tags)) features.push(featureOf(`n${id}`, tags, [[lon, lat]], []));
  }
  for (const { type, id, tags, polygons } of areasOf(extract, wanted)) {
    features.push(
      featureOf(
        `${type[0]!}${id}`,
        tags,
        polygons.flatMap(([outer]) => outer!),
        polygons,
      ),
    );
  }
  return features;
}

export const isNotable = ({ tags }: Feature): boolean =>
  tags.wikipedia !== undefined || tags.wikidata !== undefined;
