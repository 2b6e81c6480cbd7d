export { searchRoutes } from './routes';
export { TrailIndex } from './trail-index';
