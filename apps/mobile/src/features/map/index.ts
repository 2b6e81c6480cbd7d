export { useHomeCamera, useTrackCamera } from './cameras';
export { locate } from './locate';
export type { Camera } from './renderer-props';
export { TrailMap } from './trail-map';
