import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsAccuracyPoor } from '../../hooks/useIsAccuracyPoor';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useMapChromeLayout } from '../../hooks/useMapChromeLayout';
import { SharingChip } from '../buddies/SharingChip';
import { VisibleCountChip } from '../buddies/VisibleCountChip';
import { ChartChip } from '../charts/ChartChip';
import { ChartOfferBanner } from '../charts/ChartOfferBanner';
import { NorthChip } from '../compass/NorthChip';
import { LightChip } from '../light/LightChip';
import { OffRouteChip } from '../navigation/OffRouteChip';
import { OverdueChip } from '../rollCall/OverdueChip';
import { RecordingBanner } from '../tracks/RecordingBanner';
import { RecordingChip } from '../tracks/RecordingChip';
import { WindChip } from '../wind/WindChip';
import { AccuracyChip } from './AccuracyChip';
import { LocationBanner } from './LocationBanner';
import { MapChipRow } from './MapChipRow';

/** The chips come first, so that a banner never moves the one that hides the hunter. */
export function MainMapStatus(): ReactElement {
  const { hasLocationBanner, hasMinimalHeader } = useMapChromeLayout();
  const hasRecordingCard = useAppStore('map', state => state.selection?.kind === 'recording');
  const hasGroup = useAppStore('groups', state => state.activeGroupId !== null);
  const isAccuracyPoor = useIsAccuracyPoor();
  // A short screen has no room for two banners; the record control also shows a pause.
  const isBannerSlotTaken = useIsShortLayout() && hasLocationBanner;
  if (hasMinimalHeader) {
    return (
      <>
        {isAccuracyPoor && <AccuracyChip />}
        <OverdueChip />
        <OffRouteChip />
        <NorthChip />
        {hasLocationBanner && <LocationBanner isFloating />}
      </>
    );
  }
  return (
    <>
      <MapChipRow pinnedChip={hasGroup && <SharingChip />} scrollResetKey={isAccuracyPoor}>
        {isAccuracyPoor && <AccuracyChip />}
        <OverdueChip />
        <OffRouteChip />
        {hasGroup && <VisibleCountChip />}
        {!hasRecordingCard && <RecordingChip />}
        <NorthChip />
        <ChartChip />
        <LightChip />
        <WindChip />
        {!isAccuracyPoor && <AccuracyChip />}
      </MapChipRow>
      {hasLocationBanner && <LocationBanner isFloating />}
      <ChartOfferBanner />
      {!isBannerSlotTaken && <RecordingBanner />}
    </>
  );
}
