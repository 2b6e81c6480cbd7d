export { type Elevation, readElevation } from './elevation';
