export { reliefPicture } from './relief-picture';
export { TileStore } from './tile-store';
