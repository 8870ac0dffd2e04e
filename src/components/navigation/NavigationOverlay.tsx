import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { WaypointOverlay } from '../routes/WaypointOverlay';
import { NavigationLineOverlay } from './NavigationLineOverlay';
import { SteeringLineOverlay } from './SteeringLineOverlay';

export function NavigationOverlay(): ReactElement {
  const waypoints = useAppStore('navigation', state => state.session?.plan?.waypoints);
  return (
    <>
      <NavigationLineOverlay />
      <SteeringLineOverlay />
      <WaypointOverlay id="navigation-waypoints" waypoints={waypoints} />
    </>
  );
}
