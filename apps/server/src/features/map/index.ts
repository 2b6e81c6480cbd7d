export { mapRoutes } from './routes';
export { ServedMap } from './served-map';
