import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { MapScreenFrame } from '../components/map/MapScreenFrame';
import { BuilderBanner } from '../components/routes/builder/BuilderBanner';
import { BuilderCard } from '../components/routes/builder/BuilderCard';
import { BuilderControls } from '../components/routes/builder/BuilderControls';
import { BuilderMap } from '../components/routes/builder/BuilderMap';
import { SelectedWaypointCard } from '../components/routes/builder/SelectedWaypointCard';
import type { MapCamera } from '../domain/mapCamera';
import { useStores } from '../hooks/useAppStore';
import { useRouteBuilder } from '../hooks/useRouteBuilder';
import type { EdgePadding, MapHandle } from '../interfaces/MapRenderer';

export function RouteBuilderScreen({
  route: { params },
}: StaticScreenProps<{ routeId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { map, routes } = useStores();
  const [route] = useState(() =>
    params.routeId ? routes.getState().loadRoute(params.routeId) : null,
  );
  const builder = useRouteBuilder(route);
  const { allowLeaving, discardDialog } = useDiscardGuard(builder.hasChanges, builder.closeDraft);
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState<MapCamera>(map.getState().camera);
  const [padding, setPadding] = useState<EdgePadding>({ top: 0, right: 0, bottom: 0, left: 0 });
  const { draft, legs, selectedIndex, editDraft } = builder;
  const waypoint = selectedIndex === null ? undefined : draft.waypoints[selectedIndex];

  function finishEditing(): void {
    builder.closeDraft();
    allowLeaving();
  }

  return (
    <MapScreenFrame
      title={t(route ? 'routes.editRoute' : 'routes.newRoute')}
      banner={
        <BuilderBanner
          waypointCount={draft.waypoints.length}
          legs={legs}
          onRetry={builder.retrySnapping}
        />
      }
      controls={
        <BuilderControls
          builder={builder}
          mapCenter={camera.center}
          onCenter={center => mapRef.current?.moveCamera({ center }, { padding, durationMs: 0 })}
        />
      }
      card={
        waypoint && selectedIndex !== null ? (
          <SelectedWaypointCard
            title={waypoint.name ?? t('routes.waypointName', { number: selectedIndex + 1 })}
            onAppend={() => editDraft({ type: 'append', waypoint })}
            onRemove={() => editDraft({ type: 'remove', index: selectedIndex })}
            onClose={() => builder.setSelectedIndex(null)}
          />
        ) : (
          <BuilderCard builder={builder} onSaved={finishEditing} />
        )
      }
      onPaddingChange={setPadding}
    >
      <BuilderMap
        ref={mapRef}
        builder={builder}
        initialCamera={camera}
        onViewportChange={setCamera}
      />
      {discardDialog}
    </MapScreenFrame>
  );
}
