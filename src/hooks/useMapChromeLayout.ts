import { useHasAlertBanner } from './useAlertBanners';
import { useAppStore } from './useAppStore';
import { useIsShortLayout } from './useIsShortLayout';
import { useIsTabletLayout } from './useIsTabletLayout';
import { useLocationStatus } from './useLocationStatus';

interface MapChromeLayout {
  /** The Hide chip replaces the search box, and only urgent chips remain. */
  hasMinimalHeader: boolean;
  /** Only the layer and center controls remain. */
  hasMinimalControls: boolean;
  hasLocationBanner: boolean;
}

/** Decides which parts of the main map's chrome are omitted to leave room for the map. */
export function useMapChromeLayout(): MapChromeLayout {
  const isShortLayout = useIsShortLayout();
  const isTabletLayout = useIsTabletLayout();
  const selectionKind = useAppStore('map', state => state.selection?.kind);
  const isNavigating = useAppStore('navigation', state => state.session !== null);
  const locationStatus = useLocationStatus();
  const hasAlertBanner = useHasAlertBanner();

  const isSosSelected = selectionKind === 'sos';
  const hasNavigationPanel = isNavigating && !selectionKind;
  // The navigation panel reports a missing fix itself.
  const isReportedByPanel = isShortLayout && hasNavigationPanel && locationStatus === 'searching';
  const hasLocationBanner = locationStatus !== 'ready' && !isSosSelected && !isReportedByPanel;
  const hasMinimalControls = isSosSelected && !isTabletLayout;
  const hasPanelAndBanner = hasNavigationPanel && (hasAlertBanner || hasLocationBanner);
  return {
    hasMinimalHeader:
      hasMinimalControls || (isShortLayout && (!!selectionKind || hasPanelAndBanner)),
    hasMinimalControls,
    hasLocationBanner,
  };
}
