import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripDestination } from '../../domain/trip/trip';
import { TRIP_RADIUS_M } from '../../domain/trip/tripItems';
import { useFormatters } from '../../hooks/useFormatters';
import { LinkRow } from '../common/LinkRow';

export function DestinationRow({
  destination,
}: {
  destination: TripDestination | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radius = useFormatters().formatDistance(TRIP_RADIUS_M);
  return (
    <LinkRow
      icon="map-marker-radius-outline"
      title={
        destination
          ? t('trip.destination.near', { name: destination.name })
          : t('trip.destination.title')
      }
      subtitle={t(destination ? 'trip.destination.nearHint' : 'trip.destination.hint', { radius })}
      onPress={() => navigation.navigate('TripDestination')}
    />
  );
}
