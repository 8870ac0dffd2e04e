import type { PointCategory } from '../../domain/point';
import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<PointCategory, IconName> = {
  stand: 'binoculars',
  feeder: 'corn',
  trail: 'paw',
  camp: 'tent',
  parking: 'car-pickup',
  other: 'star',
};
