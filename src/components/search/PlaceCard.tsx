import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../domain/name';
import type { Place } from '../../domain/place';
import { useAppStore } from '../../hooks/useAppStore';
import { useDirectionText } from '../../hooks/useDirectionText';
import { useFormatters } from '../../hooks/useFormatters';
import type { Coordinate } from '../../utils/geodesy';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { NavigateButton } from '../navigation/NavigateButton';
import { CoordinatesRow } from '../points/CoordinatesRow';
import { COORDINATE_ICON, describePlace, getPlaceIcon } from './placeLabels';

interface Props {
  coordinate: Coordinate;
  /** Absent for typed coordinates. */
  place?: Place;
}

export function PlaceCard({ coordinate: { lat, lon }, place }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoordinates } = useFormatters();
  const setSelection = useAppStore('map', state => state.setSelection);
  const coordinate = { lat, lon };
  const direction = useDirectionText(coordinate);
  const targetName = place?.name ?? formatCoordinates(coordinate);

  return (
    <MapCard
      actions={
        <Row isWrapping>
          <Button
            isFlexible
            variant="outlined"
            label={t('search.savePoint')}
            onPress={() =>
              navigation.navigate('PointForm', {
                coordinate,
                name: place?.name.slice(0, MAX_NAME_LENGTH),
              })
            }
          />
          <NavigateButton
            target={{ type: 'place', id: `${lat},${lon}`, name: targetName, coordinate }}
          />
        </Row>
      }
    >
      <MapCardHeader
        leading={<IconBadge icon={place ? getPlaceIcon(place) : COORDINATE_ICON} />}
        title={place?.name ?? t('coordinates.title')}
        subtitle={
          [place && describePlace(place), direction && preventLineBreaks(direction)]
            .filter(Boolean)
            .join(' · ') || undefined
        }
        onClose={() => setSelection(null)}
      />
      <CoordinatesRow coordinate={coordinate} name={place?.name} />
    </MapCard>
  );
}
