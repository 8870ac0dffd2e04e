import type { IconName } from '../common/Icon';

export const AREA_ICON: IconName = 'vector-polygon';
