export { writeSampleIsland } from './island';
export { ISLAND_NAME } from './landscape';
