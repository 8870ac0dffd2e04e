import {
  findFittingBox,
  getRequiredBytes,
  MAX_REGION_TILE_COUNT,
  type ChartRefusal,
} from '../../domain/chartPlan';
import type { ChartPlan } from '../../domain/chartRegion';
import { i18n } from '../../i18n/i18n';
import { formatBytes } from '../../utils/formatBytes';
import { formatInteger, type UnitSystem } from '../../utils/formatDistance';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatBoxSize } from './formatBoxSize';

export function describeRefusal(
  refusal: ChartRefusal,
  plan: ChartPlan & { progress?: number },
  units: UnitSystem,
): string {
  switch (refusal) {
    case 'tooManyTiles':
      return i18n.t('charts.refusals.tooManyTiles', {
        limit: formatInteger(MAX_REGION_TILE_COUNT),
        size: preventLineBreaks(formatBoxSize(findFittingBox(plan), units)),
      });
    case 'lowStorage':
      return i18n.t('charts.refusals.lowStorage', {
        size: formatBytes(getRequiredBytes(plan, plan.progress)),
      });
    default:
      return i18n.t(`charts.refusals.${refusal}`);
  }
}
