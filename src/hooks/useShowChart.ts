import type { ChartRegion } from '../domain/chartRegion';
import { getChartCamera } from '../domain/chartCoverage';
import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';
import { useSubscriberGate } from './useSubscriberGate';

/** Returns a function that opens the main map on a region and its layer. */
export function useShowChart(): (region: ChartRegion) => void {
  const { map, settings } = useStores();
  const openMap = useOpenMap();
  const runAsSubscriber = useSubscriberGate();

  function showChart(region: ChartRegion): void {
    settings.getState().updateSettings({ baseLayer: region.layer });
    map.getState().moveCamera(getChartCamera(region));
    openMap();
  }

  return region =>
    region.layer === 'topo' ? runAsSubscriber(() => showChart(region)) : showChart(region);
}
