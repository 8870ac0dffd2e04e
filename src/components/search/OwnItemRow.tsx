import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { OwnItem } from '../../hooks/useOwnItemSearch';
import { useShowArea } from '../../hooks/useShowArea';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { useShowRoute } from '../../hooks/useShowRoute';
import type { Coordinate } from '../../utils/geodesy';
import { CATEGORY_ICONS } from '../points/categoryIcons';
import { ResultRow } from './ResultRow';

interface Props {
  item: OwnItem;
  position: Coordinate | null;
}

export function OwnItemRow({ item: { kind, record }, position }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const showArea = useShowArea();
  const showRoute = useShowRoute();
  const showOnMap = useShowOnMap();
  const { id, name } = record;

  if (kind !== 'point') {
    return (
      <ResultRow
        icon={kind === 'route' ? 'map-marker-path' : 'shoe-print'}
        title={name}
        subtitle={`${t(`search.kinds.${kind}`)} · ${formatDistance(record.distanceM)}`}
        onPress={() =>
          kind === 'route' ? showRoute(id) : navigation.navigate('TrackDetail', { trackId: id })
        }
      />
    );
  }
  const isArea = record.category === 'area';
  return (
    <ResultRow
      icon={isArea ? 'vector-polygon' : CATEGORY_ICONS[record.category]}
      title={name}
      subtitle={t(isArea ? 'search.kinds.area' : `points.categories.${record.category}`)}
      from={position}
      to={record}
      isCenter={isArea}
      onPress={() => (isArea ? showArea(record) : showOnMap({ kind: 'point', id }, record))}
    />
  );
}
