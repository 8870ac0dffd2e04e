import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { SharingChip } from '../buddies/SharingChip';
import { VisibleCountChip } from '../buddies/VisibleCountChip';
import { ChartChip } from '../charts/ChartChip';
import { ChartOfferBanner } from '../charts/ChartOfferBanner';
import { NorthChip } from '../compass/NorthChip';
import { LightChip } from '../light/LightChip';
import { OffRouteChip } from '../navigation/OffRouteChip';
import { RecordingBanner } from '../tracks/RecordingBanner';
import { RecordingChip } from '../tracks/RecordingChip';
import { WindChip } from '../wind/WindChip';
import { AccuracyChip } from './AccuracyChip';
import { LocationBanner } from './LocationBanner';
import { MapChipRow } from './MapChipRow';

/** The chips come first, so that a banner never moves the one that hides the hunter. */
export function MainMapStatus(): ReactElement | null {
  const isSosSelected = useAppStore('map', state => state.selection?.kind === 'sos');
  const hasSelection = useAppStore('map', state => state.selection !== null);
  const isNavigating = useAppStore('navigation', state => state.session !== null);
  const hasGroup = useAppStore('groups', state => state.activeGroupId !== null);
  // A short screen has no room for both banners; the record control also shows a pause.
  const hasLocationBanner = useLocationStatus() !== 'ready';
  const isBannerSlotTaken = useIsShortLayout() && hasLocationBanner;
  return isSosSelected ? null : (
    <>
      <MapChipRow hasCard={hasSelection || isNavigating}>
        {hasGroup && <SharingChip />}
        <OffRouteChip />
        <RecordingChip />
        {hasGroup && <VisibleCountChip />}
        <AccuracyChip />
        <NorthChip />
        <LightChip />
        <WindChip />
        <ChartChip />
      </MapChipRow>
      <LocationBanner />
      <ChartOfferBanner />
      {!isBannerSlotTaken && <RecordingBanner />}
    </>
  );
}
