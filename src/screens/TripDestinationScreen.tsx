import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { CardList } from '../components/common/CardList';
import { LinkRow } from '../components/common/LinkRow';
import { StackScreen } from '../components/common/StackScreen';
import { useTripItems } from '../components/trip/useTripItems';
import type { TripDestination } from '../domain/trip/trip';
import { clusterItems } from '../domain/trip/tripItems';
import { useAppStore } from '../hooks/useAppStore';
import { useFormatters } from '../hooks/useFormatters';
import { useListOrigin } from '../hooks/useListOrigin';
import { formatInteger } from '../utils/formatDistance';
import { getDistanceM } from '../utils/geodesy';

interface Choice {
  id: string;
  destination: TripDestination | null;
  itemCount: number;
}

export function TripDestinationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const origin = useListOrigin();
  const updateTrip = useAppStore('trip', state => state.updateTrip);
  const allItems = useTripItems();
  const choices = useMemo(
    () =>
      [{ destination: null, items: allItems }, ...clusterItems(allItems)].map(
        ({ destination, items }, index): Choice => ({
          id: String(index),
          destination,
          itemCount: items.length,
        }),
      ),
    [allItems],
  );

  function renderChoice({ destination, itemCount }: Choice): ReactElement {
    const distance = origin && destination && formatDistance(getDistanceM(origin, destination));
    const details = [
      t('trip.destination.itemCount', { count: itemCount, number: formatInteger(itemCount) }),
      distance && t('trip.destination.distance', { distance }),
    ];
    return (
      <Card>
        <LinkRow
          icon={destination ? 'map-marker-radius-outline' : 'earth'}
          title={
            destination
              ? t('trip.destination.near', { name: destination.name })
              : t('trip.destination.everywhere')
          }
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => {
            updateTrip({ destination });
            navigation.goBack();
          }}
        />
      </Card>
    );
  }

  return (
    <StackScreen title={t('trip.destination.title')} isScrollable={false}>
      <CardList data={choices} renderItem={({ item }) => renderChoice(item)} />
    </StackScreen>
  );
}
