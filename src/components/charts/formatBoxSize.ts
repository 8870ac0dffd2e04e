import { measureBox } from '../../utils/boundingBox';
import { formatMeasurement, measureDistance, type UnitSystem } from '../../utils/formatDistance';
import type { BoundingBox } from '../../utils/geodesy';

/** "5.9 × 6.2 mi" */
export function formatBoxSize(bbox: BoundingBox, units: UnitSystem): string {
  const { widthM, heightM } = measureBox(bbox);
  const width = measureDistance(widthM, units, 1);
  const height = measureDistance(heightM, units, 1);
  return `${width.unit === height.unit ? width.value : formatMeasurement(width)} × ${formatMeasurement(height)}`;
}
