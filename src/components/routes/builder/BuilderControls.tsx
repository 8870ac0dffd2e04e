import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../../hooks/useAppStore';
import type { RouteBuilder } from '../../../hooks/useRouteBuilder';
import type { Coordinate } from '../../../utils/geodesy';
import { LayerControl } from '../../map/LayerControl';
import { MapControlButton } from '../../map/MapControlButton';
import { AddWaypointSheet } from './AddWaypointSheet';

interface Props {
  builder: RouteBuilder;
  mapCenter: Coordinate;
  onCenter(coordinate: Coordinate): void;
}

export function BuilderControls({ builder, mapCenter, onCenter }: Props): ReactElement {
  const { t } = useTranslation();
  const fix = useAppStore('location', state => state.fix);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { waypoints } = builder.draft;
  return (
    <>
      <LayerControl />
      <MapControlButton
        icon="crosshairs"
        label={t('map.centerOnMe')}
        isDisabled={!fix}
        onPress={() => fix && onCenter(fix)}
      />
      <MapControlButton
        icon="map-marker-plus-outline"
        label={t('routes.builder.addWaypoint')}
        onPress={() => setIsSheetOpen(true)}
      />
      <MapControlButton
        icon="undo"
        label={t('routes.builder.undo')}
        isDisabled={!builder.canUndo}
        onPress={() => builder.editDraft({ type: 'undo' })}
      />
      {isSheetOpen && (
        <AddWaypointSheet
          origin={waypoints[waypoints.length - 1] ?? mapCenter}
          onAdd={waypoint => {
            builder.editDraft({ type: 'append', waypoint });
            onCenter(waypoint);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
