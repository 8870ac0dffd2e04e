import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { useOpenRouteBuilder } from '../../hooks/useOpenRouteBuilder';
import { useSelectedRoute } from '../../hooks/useSelectedRoute';
import { formatDate } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { DeleteButton } from '../common/DeleteButton';
import { Figure } from '../common/Figure';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { ExportButton } from '../files/ExportButton';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapCardActionRow } from '../map/MapCardActionRow';
import { MapCardDetails } from '../map/MapCardDetails';
import { NavigateButton } from '../navigation/NavigateButton';
import { DeleteRouteDialog } from './DeleteRouteDialog';
import { RouteFigures } from './RouteFigures';

/** The map's card for the selected route. */
export function RouteCard(): ReactElement | null {
  const { t } = useTranslation();
  const route = useSelectedRoute();
  const { setSelection } = useStores().map.getState();
  const openRouteBuilder = useOpenRouteBuilder();

  useEffect(() => {
    if (!route) {
      setSelection(null);
    }
  }, [route, setSelection]);
  if (!route) {
    return null;
  }

  const hasFallbackLegs = route.waypoints.some(waypoint => waypoint.isFallbackLeg);
  return (
    <MapCard
      actions={
        <MapCardActionRow mainButton={<NavigateButton target={{ type: 'route', id: route.id }} />}>
          <IconButton
            isOutlined
            icon="pencil-outline"
            label={t('routes.editRoute')}
            onPress={() => openRouteBuilder(route.id)}
          />
          <ExportButton kind="route" id={route.id} name={route.name} />
          <DeleteButton
            renderDialog={onClose => <DeleteRouteDialog route={route} onClose={onClose} />}
          />
        </MapCardActionRow>
      }
    >
      <MapCardHeader
        hasDetails={!!route.notes || route.snapped}
        leading={<IconBadge icon="map-marker-path" />}
        title={route.name}
        subtitle={formatDate(route.createdAt)}
        onClose={() => setSelection(null)}
      />
      <RouteFigures distanceM={route.distanceM}>
        <Figure isSmall value={String(route.waypoints.length)} caption={t('routes.waypoints')} />
      </RouteFigures>
      <MapCardDetails>
        {route.notes && (
          <AppText variant="label" numberOfLines={4}>
            {route.notes}
          </AppText>
        )}
        {route.snapped && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hasFallbackLegs && `${t('routes.fallbackLegs')} `}
            {t('routes.trailCredit')}
          </AppText>
        )}
      </MapCardDetails>
    </MapCard>
  );
}
