export { buildPaths, mappedWayAt, type Paths, type SignedRoute } from './paths';
export { admitsWalkers, type Barrier, type DogRule, dogRuleOf, type MappedWay, taggedHeightM } from './tags';
export { graphTilesOf } from './tiles';
