import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteSummary } from '../../domain/route';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRouteBuilder } from '../../hooks/useOpenRouteBuilder';
import { useShowRoute } from '../../hooks/useShowRoute';
import { formatDate } from '../../utils/formatTime';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { NameDialog } from '../common/NameDialog';
import { NavigateButton } from '../navigation/NavigateButton';
import { DeleteRouteDialog } from './DeleteRouteDialog';
import { PathCard } from './PathCard';

export function RouteList(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const routes = useAppStore('routes', state => state.routes);
  const { renameRoute } = useStores().routes.getState();
  const openRouteBuilder = useOpenRouteBuilder();
  const showRoute = useShowRoute();
  const [routeToRename, setRouteToRename] = useState<RouteSummary | null>(null);
  const [routeToDelete, setRouteToDelete] = useState<RouteSummary | null>(null);

  if (routes.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('routes.emptyTitle')}
        message={t('routes.emptyMessage')}
        action={{ label: t('routes.buildRoute'), icon: 'plus', onPress: () => openRouteBuilder() }}
      />
    );
  }

  return (
    <>
      <CardList
        data={routes}
        renderItem={({ item: route }) => (
          <PathCard
            key={route.id}
            kind="route"
            name={route.name}
            details={[formatDistance(route.distanceM), formatDate(route.createdAt)]}
            previewPath={route.previewPath}
            onPress={() => showRoute(route.id)}
            onRenameRequest={() => setRouteToRename(route)}
            onDeleteRequest={() => setRouteToDelete(route)}
          >
            <NavigateButton target={{ type: 'route', id: route.id }} />
          </PathCard>
        )}
      />
      {routeToRename && (
        <NameDialog
          title={t('routes.renameTitle')}
          initialName={routeToRename.name}
          onSave={name => renameRoute(routeToRename.id, name)}
          onClose={() => setRouteToRename(null)}
        />
      )}
      {routeToDelete && (
        <DeleteRouteDialog route={routeToDelete} onClose={() => setRouteToDelete(null)} />
      )}
    </>
  );
}
