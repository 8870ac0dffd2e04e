import { countMissingTiles, getPercentage, type ChartRegion } from '../../domain/chartRegion';
import { i18n } from '../../i18n/i18n';
import type { ColorToken } from '../../styles/colors';
import { formatInteger } from '../../utils/formatDistance';
import { formatDate } from '../../utils/formatTime';
import { preventLineBreaks } from '../../utils/lineBreaks';
import type { IconName } from '../common/Icon';

interface RegionStatus {
  icon: IconName;
  color: ColorToken;
  text: string;
}

interface Conditions {
  isOnline: boolean;
  isSubscriber: boolean;
  isChecking: boolean;
}

function createNeutralStatus(icon: IconName, text: string): RegionStatus {
  return { icon, color: 'onSurfaceVariant', text };
}

function describeCompleteRegion(
  region: ChartRegion,
  { isSubscriber, isChecking }: Conditions,
): RegionStatus {
  if (isChecking) {
    return createNeutralStatus('magnify', i18n.t('charts.status.checking'));
  }
  if (region.layer === 'topo' && !isSubscriber) {
    return createNeutralStatus('lock-outline', i18n.t('charts.status.locked'));
  }
  const date = preventLineBreaks(formatDate(region.verifiedAt ?? region.createdAt));
  const count = region.gapCount;
  const gaps =
    count > 0 ? `\n${i18n.t('charts.status.gaps', { count, number: formatInteger(count) })}` : '';
  return {
    icon: 'check-circle',
    color: 'success',
    text: i18n.t('charts.status.ready', { date }) + gaps,
  };
}

function describeFailedRegion(region: ChartRegion): RegionStatus {
  const count = countMissingTiles(region);
  const missing =
    count > 0
      ? `\n${i18n.t('charts.status.missing', { count, number: formatInteger(count) })}`
      : '';
  return {
    icon: 'alert-circle',
    color: 'error',
    text: i18n.t(`charts.failures.${region.failure ?? 'network'}`) + missing,
  };
}

export function describeRegionStatus(region: ChartRegion, conditions: Conditions): RegionStatus {
  const percentage = getPercentage(region);
  switch (region.state) {
    case 'complete':
      return describeCompleteRegion(region, conditions);
    case 'failed':
      return describeFailedRegion(region);
    case 'cancelled':
      return createNeutralStatus(
        'stop-circle-outline',
        i18n.t('charts.status.cancelled', { percentage }),
      );
    case 'downloading':
      return createNeutralStatus('download', i18n.t('charts.status.downloading', { percentage }));
    case 'queued':
      return conditions.isOnline
        ? createNeutralStatus('clock-outline', i18n.t('charts.status.waiting'))
        : createNeutralStatus('wifi-off', i18n.t('charts.status.paused', { percentage }));
  }
}
