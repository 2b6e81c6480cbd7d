export { type BuildOptions, buildRegion, type OnProgress } from './build';
export { readRegion } from './files';
export * from './manifest';
