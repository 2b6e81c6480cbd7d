export { followCatalog } from './follow';
export { changeCatalog, getTrailSummary, isListed, trailChanges } from './queries';
export { trailRoutes } from './routes';
export { SUMMARY_COLUMNS, toDocuments, toSummary } from './rows';
