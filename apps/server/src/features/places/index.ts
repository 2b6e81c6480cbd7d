export { replacePlaces } from './queries';
export { placeRoutes } from './routes';
