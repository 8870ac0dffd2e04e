import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { AreaCard } from '../areas/AreaCard';
import { BuddyCard } from '../buddies/BuddyCard';
import { BuddyClusterCard } from '../buddies/BuddyClusterCard';
import { NavigationPanel } from '../navigation/NavigationPanel';
import { PointCard } from '../points/PointCard';
import { RouteCard } from '../routes/RouteCard';
import { RulerCard } from '../ruler/RulerCard';
import { PlaceCard } from '../search/PlaceCard';
import { SosCard } from '../sos/SosCard';
import { RecordingCard } from '../tracks/RecordingCard';
import { WindCard } from '../wind/WindCard';

/** The map's one bottom card. */
export function MainMapCard(): ReactElement {
  const selection = useAppStore('map', state => state.selection);
  switch (selection?.kind) {
    case 'point':
      return <PointCard key={selection.id} pointId={selection.id} />;
    case 'area':
      return <AreaCard key={selection.id} areaId={selection.id} />;
    case 'route':
      return <RouteCard key={selection.id} />;
    case 'place':
      return <PlaceCard coordinate={selection.coordinate} place={selection.place} />;
    case 'recording':
      return <RecordingCard />;
    case 'buddy':
      return <BuddyCard key={selection.id} userId={selection.id} />;
    case 'buddyCluster':
      return <BuddyClusterCard userIds={selection.userIds} />;
    case 'sos':
      return <SosCard key={selection.id} userId={selection.id} />;
    case 'ruler':
      return <RulerCard />;
    case 'wind':
      return <WindCard />;
    case undefined:
      return <NavigationPanel />;
  }
}
