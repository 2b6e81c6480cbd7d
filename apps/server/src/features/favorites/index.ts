export { favoriteRoutes } from './routes';
