import type { ReactElement } from 'react';
import { createWaypoint } from '../../../domain/routeDraft';
import { useStores } from '../../../hooks/useAppStore';
import type { RouteBuilder } from '../../../hooks/useRouteBuilder';
import type { Waypoint } from '../../../domain/route';
import { BaseMap, type BaseMapProps } from '../../map/BaseMap';
import { PointsOverlay } from '../../map/PointsOverlay';
import { PositionOverlay } from '../../map/PositionOverlay';
import { RouteLegsOverlay } from '../RouteLegsOverlay';
import { WaypointMarkers } from './WaypointMarkers';

interface Props extends BaseMapProps {
  builder: RouteBuilder;
}

export function BuilderMap({ builder, ...mapProps }: Props): ReactElement {
  const { points } = useStores();
  const { draft, legs, selectedIndex, editDraft, setSelectedIndex } = builder;

  function placeWaypoint(waypoint: Waypoint): void {
    editDraft(
      selectedIndex === null
        ? { type: 'append', waypoint }
        : { type: 'move', index: selectedIndex, coordinate: waypoint },
    );
  }

  function placeAtPoint(pointId: string): void {
    const point = points.getState().points.find(({ id }) => id === pointId);
    if (point) {
      placeWaypoint(createWaypoint(point, point));
    }
  }

  return (
    <BaseMap {...mapProps} onPress={coordinate => placeWaypoint(createWaypoint(coordinate))}>
      <RouteLegsOverlay id="draft-route" legs={legs} />
      <PointsOverlay onPointPress={placeAtPoint} />
      <PositionOverlay />
      <WaypointMarkers
        waypoints={draft.waypoints}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onMove={(index, coordinate) => editDraft({ type: 'move', index, coordinate })}
      />
    </BaseMap>
  );
}
