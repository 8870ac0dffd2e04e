import { SETTINGS_AND_POINTS } from './001_settingsAndPoints';
import { ROUTES } from './002_routes';
import { TRACKS } from './003_tracks';
import { AREAS } from './004_areas';
import { CHART_REGIONS } from './005_chartRegions';
import { BUDDIES } from './006_buddies';
import { REGION_PLACES } from './007_regionPlaces';
import { PLAN_ITEMS } from './008_planItems';

/** Append only: migration N takes `user_version` from N - 1 to N. */
export const MIGRATIONS = [
  SETTINGS_AND_POINTS,
  ROUTES,
  TRACKS,
  AREAS,
  CHART_REGIONS,
  BUDDIES,
  REGION_PLACES,
  PLAN_ITEMS,
];
