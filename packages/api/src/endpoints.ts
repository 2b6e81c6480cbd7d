import { accountEndpoints } from './accounts';
import { activityEndpoints } from './activities';
import { serviceEndpoints } from './service';
import { trailEndpoints } from './trails';

export const endpoints = {
  ...serviceEndpoints,
  ...accountEndpoints,
  ...trailEndpoints,
  ...activityEndpoints,
};
