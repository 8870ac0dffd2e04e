import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { AreasOverlay } from '../areas/AreasOverlay';
import { BuddiesOverlay } from '../buddies/BuddiesOverlay';
import { RangeRingsOverlay } from '../compass/RangeRingsOverlay';
import { NavigationOverlay } from '../navigation/NavigationOverlay';
import { DraftPointOverlay } from '../points/DraftPointOverlay';
import { SelectedPointOverlay } from '../points/SelectedPointOverlay';
import { StandsOverlay } from '../rollCall/StandsOverlay';
import { SelectedRouteOverlay } from '../routes/SelectedRouteOverlay';
import { RulerOverlay } from '../ruler/RulerOverlay';
import { PlaceOverlay } from '../search/PlaceOverlay';
import { SosOverlay } from '../sos/SosOverlay';
import { RecordingOverlay } from '../tracks/RecordingOverlay';
import { ScentConeOverlay } from '../wind/ScentConeOverlay';
import { PointsOverlay } from './PointsOverlay';
import { PositionOverlay } from './PositionOverlay';

/** In drawing order within each tier, bottom first. */
export function MainMapOverlays(): ReactElement {
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    <>
      <AreasOverlay />
      <ScentConeOverlay />
      <RangeRingsOverlay />
      <RecordingOverlay />
      <NavigationOverlay />
      <SelectedRouteOverlay />
      <RulerOverlay />
      <PlaceOverlay />
      <SelectedPointOverlay />
      <PointsOverlay onPointPress={id => setSelection({ kind: 'point', id })} />
      <DraftPointOverlay />
      <StandsOverlay />
      <BuddiesOverlay />
      <SosOverlay />
      <PositionOverlay />
    </>
  );
}
