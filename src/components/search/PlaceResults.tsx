import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaceSearch } from '../../hooks/usePlaceSearch';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { SPACING } from '../../styles/theme';
import type { Coordinate } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Stack';
import { describePlace, getPlaceIcon } from './placeLabels';
import { ResultHeading } from './ResultHeading';
import { ResultRow } from './ResultRow';

interface Props {
  search: PlaceSearch;
  origin: Coordinate;
  isFromMapCenter: boolean;
  hasOtherResults: boolean;
}

export function PlaceResults({
  search: { status, places, retrySearch },
  origin,
  isFromMapCenter,
  hasOtherResults,
}: Props): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const isLoading = status === 'loading';
  const hasPlaces = places.length > 0;
  return (
    <>
      {(hasPlaces || status !== 'done') && (
        <ResultHeading
          title={t(isFromMapCenter ? 'search.placesFromMapCenter' : 'search.places')}
          isBusy={isLoading}
        />
      )}
      <Column gap="sm">
        {status === 'offline' && <Banner icon="cloud-off-outline" message={t('search.offline')} />}
        {status === 'unreachable' && (
          <Banner
            icon="cloud-alert-outline"
            message={t('search.unreachable')}
            action={{ label: t('common.retry'), onPress: retrySearch }}
          />
        )}
        {places.map((place, index) => (
          <ResultRow
            key={index}
            icon={getPlaceIcon(place)}
            title={place.name}
            subtitle={describePlace(place)}
            from={origin}
            to={place}
            onPress={() => showOnMap({ kind: 'place', coordinate: place, place }, place)}
          />
        ))}
      </Column>
      {hasPlaces && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered style={styles.credit}>
          {t('search.credit')}
        </AppText>
      )}
      {!hasPlaces && status === 'done' && !hasOtherResults && (
        <EmptyState
          icon="map-search-outline"
          title={t('search.noMatchesTitle')}
          message={t('search.noMatches')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: SPACING.lg } });
