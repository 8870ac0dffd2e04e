import type { Place } from '../../domain/place';
import { i18n } from '../../i18n/i18n';
import type { IconName } from '../common/Icon';

export const COORDINATE_ICON: IconName = 'crosshairs';

const FEATURE_CLASSES_BY_ICON: [IconName, string[]][] = [
  ['home-city-outline', ['Populated Place', 'Civil', 'Census']],
  ['terrain', ['Summit', 'Ridge', 'Range', 'Gap', 'Cliff', 'Valley', 'Basin', 'Slope', 'Pillar']],
  ['waves', ['Stream', 'Canal', 'Channel', 'Gut', 'Rapids', 'Falls', 'Bend', 'Arroyo']],
  ['water-outline', ['Lake', 'Reservoir', 'Spring', 'Bay', 'Sea']],
  ['forest-outline', ['Woods']],
  ['grass', ['Flat', 'Swamp', 'Plain']],
];

export function getPlaceIcon({ featureClass }: Place): IconName {
  const entry = FEATURE_CLASSES_BY_ICON.find(([, classes]) => classes.includes(featureClass));
  return entry?.[0] ?? 'map-marker-outline';
}

/** "Summit · Coconino, Arizona". GNIS names a county without its type, which varies by state. */
export function describePlace({ featureClass, county, state }: Place): string {
  const kind = i18n.t(`search.featureClasses.${featureClass}`, { defaultValue: featureClass });
  return [kind, [county, state].filter(Boolean).join(', ')].filter(Boolean).join(' · ');
}
