import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { CardList } from '../components/common/CardList';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { StackScreen } from '../components/common/StackScreen';
import { useTripItems } from '../components/trip/useTripItems';
import { getCurrentTrip, type TripDestination } from '../domain/trip/trip';
import { clusterItems } from '../domain/trip/tripItems';
import { useAppStore } from '../hooks/useAppStore';
import { useFormatters } from '../hooks/useFormatters';
import { useListOrigin } from '../hooks/useListOrigin';
import { useNowMs } from '../hooks/useNowMs';
import { formatInteger } from '../utils/formatDistance';
import { MINUTE_MS } from '../utils/formatTime';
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
  const nowMs = useNowMs(MINUTE_MS);
  const selected = useAppStore('trip', state => getCurrentTrip(state.trip, nowMs).destination);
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
    const isSelected = destination?.lat === selected?.lat && destination?.lon === selected?.lon;
    return (
      <Card>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          leading={
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primaryStrong' : 'outline'}
            />
          }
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
