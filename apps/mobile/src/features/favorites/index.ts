export { syncFavorites, useFavorites } from './favorites';
export { SaveButton } from './save-button';
