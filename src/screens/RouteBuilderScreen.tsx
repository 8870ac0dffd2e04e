import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { MapScreenFrame } from '../components/map/MapScreenFrame';
import { BuilderBanner } from '../components/routes/builder/BuilderBanner';
import { BuilderCard } from '../components/routes/builder/BuilderCard';
import { BuilderControls } from '../components/routes/builder/BuilderControls';
import { BuilderMap } from '../components/routes/builder/BuilderMap';
import { SelectedWaypointCard } from '../components/routes/builder/SelectedWaypointCard';
import { useStores } from '../hooks/useAppStore';
import { useEditorCamera } from '../hooks/useEditorCamera';
import { useRouteBuilder } from '../hooks/useRouteBuilder';

export function RouteBuilderScreen({
  route: { params },
}: StaticScreenProps<{ routeId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const [route] = useState(() =>
    params.routeId ? routes.getState().loadRoute(params.routeId) : null,
  );
  const builder = useRouteBuilder(route);
  const { allowLeaving, discardDialog } = useDiscardGuard(builder.hasChanges, builder.closeDraft);
  const { draft, legs, selectedIndex, editDraft } = builder;
  const vertices = useMemo(
    () => [...draft.waypoints, ...legs.flatMap(leg => leg.geometry)],
    [draft, legs],
  );
  const camera = useEditorCamera(vertices, selectedIndex);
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
        <BuilderControls builder={builder} mapCenter={camera.center} onCenter={camera.centerOn} />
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
      onPaddingChange={camera.setPadding}
    >
      <BuilderMap {...camera.mapProps} builder={builder} />
      {discardDialog}
    </MapScreenFrame>
  );
}
