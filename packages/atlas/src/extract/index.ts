export { areasOf, joinEndToEnd, type Polygon, ringContains } from './areas';
export type { OsmNode, OsmRelation, OsmWay, Tags } from './entities';
export { type Extract, readExtract, type Run, runsOf } from './extract';
