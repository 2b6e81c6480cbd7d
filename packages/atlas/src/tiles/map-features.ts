import { bboxCentre, bboxOfLine, METRES_PER_DEGREE } from '@switchback/core';
import { areasOf, type Extract, type OsmRelation, runsOf } from '../extract';
import { classifyArea, classifyLine, classifyPoint } from './classify';
import { groundOf } from './coast';
import { type MapFeature, outerPositions, type Shape, signedArea } from './feature';

function wayIdsOf(extract: Extract, wanted: (relation: OsmRelation) => boolean): Set<number> {
  return new Set(
    [...extract.relations.values()]
      .filter(wanted)
      .flatMap(({ members }) => members.filter(({ type }) => type === 'way').map(({ ref }) => ref)),
  );
}

/** A lake is named from the zoom at which it is some 20 pixels wide. */
const lakeLabelZoom = (squareDegrees: number): number =>
  Math.min(14, Math.max(8, Math.ceil(20.5 - Math.log2(Math.sqrt(squareDegrees) * METRES_PER_DEGREE))));

function areaFeatures(extract: Extract): MapFeature[] {
  const sized: { feature: MapFeature; size: number }[] = [];
  for (const { tags, polygons } of areasOf(extract, (tags) =>
    Boolean(classifyArea(tags) ?? classifyPoint(tags)),
  )) {
    const shape: Shape = { type: 'MultiPolygon', coordinates: polygons };
    const middle = (): Shape => ({
      type: 'Point',
      coordinates: bboxCentre(bboxOfLine(outerPositions(shape))),
    });
    const size = polygons.reduce((sum, [outer]) => sum + Math.abs(signedArea(outer!)), 0);
    const [area, point] = [classifyArea(tags), classifyPoint(tags)];
    if (area) sized.push({ feature: { ...area, shape }, size });
    if (point?.layer === 'poi') sized.push({ feature: { ...point, shape: middle() }, size });
    if (area?.layer === 'water' && tags.name && tags.water !== 'river' && !tags.waterway) {
      sized.push({
        feature: {
          layer: 'place',
          minZoom: lakeLabelZoom(size),
          properties: { kind: 'lake', name: tags.name, rank: 0 },
          shape: middle(),
        },
        size,
      });
    }
  }
  // Small areas are drawn last, so that a clearing shows in its forest.
  return sized.sort((a, b) => b.size - a.size).map(({ feature }) => feature);
}

/** Everything that the map draws of an extract, in drawing order within each layer. */
export function mapFeaturesOf(extract: Extract): MapFeature[] {
  const features = [...groundOf(extract), ...areaFeatures(extract)];
  const signed = wayIdsOf(extract, ({ tags }) => tags.route === 'hiking' || tags.route === 'foot');
  const borders = wayIdsOf(
    extract,
    ({ tags }) => tags.boundary === 'administrative' && tags.admin_level === '2',
  );
  for (const { id, tags, nodeIds } of extract.ways.values()) {
    const isBorder = borders.has(id) && tags.natural !== 'coastline' && tags.maritime !== 'yes';
    const drawing = classifyLine(tags, signed.has(id));
    if (!drawing && !isBorder) continue;
    for (const { line } of runsOf(extract, nodeIds)) {
      const shape: Shape = { type: 'LineString', coordinates: line };
      if (drawing) features.push({ ...drawing, shape });
      if (isBorder) features.push({ layer: 'border', minZoom: 8, properties: {}, shape });
    }
  }
  for (const { lon, lat, tags } of extract.nodes.values()) {
    const drawing = classifyPoint(tags);
    if (drawing) features.push({ ...drawing, shape: { type: 'Point', coordinates: [lon, lat] } });
  }
  return features;
}
