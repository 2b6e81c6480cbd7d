export { buildGazetteer, type Gazetteer, type Landmark, type Trailhead } from './gazetteer';
export type { TrailheadKind } from './kinds';
export { Nearby } from './nearby';
