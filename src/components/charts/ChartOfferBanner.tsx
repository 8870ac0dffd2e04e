import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRegionToOffer, getChartCamera } from '../../domain/chartCoverage';
import type { ChartRegion } from '../../domain/chartRegion';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useVisibleBaseLayer } from '../../hooks/useVisibleBaseLayer';
import { isInsideBox } from '../../utils/boundingBox';
import { Banner } from '../common/Banner';

/** Offline on a layer with no tiles, offers the layer that is downloaded, or says that it is locked. */
export function ChartOfferBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { map, settings } = useStores();
  const baseLayer = useVisibleBaseLayer();
  const isOnline = useAppStore('device', state => state.isOnline);
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  const regions = useAppStore('charts', state => state.regions);
  const isUnlocked = ({ layer }: ChartRegion): boolean => isSubscriber || layer !== 'topo';
  const region = useAppStore('map', ({ camera: { center } }) =>
    isOnline
      ? undefined
      : (findRegionToOffer(regions.filter(isUnlocked), baseLayer, center) ??
        findRegionToOffer(regions, baseLayer, center)),
  );

  function showRegion(offer: ChartRegion): void {
    settings.getState().updateSettings({ baseLayer: offer.layer });
    // A hunter who stands inside the region keeps the view that follows them.
    if (!isInsideBox(map.getState().camera.center, offer.bbox)) {
      map.getState().moveCamera(getChartCamera(offer));
    }
  }

  if (region && !isUnlocked(region)) {
    const message = t('charts.offer.locked', { name: region.name });
    return <Banner isFloating tone="neutral" icon="lock-outline" message={message} />;
  }
  return region ? (
    <Banner
      isFloating
      tone="neutral"
      icon="wifi-off"
      message={t('charts.offer.message', { name: region.name })}
      action={{
        label: t('charts.offer.action', { layer: t(`map.layerNames.${region.layer}`) }),
        onPress: () => showRegion(region),
      }}
    />
  ) : null;
}
