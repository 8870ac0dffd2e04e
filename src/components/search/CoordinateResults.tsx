import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoordinateResult } from '../../domain/coordinateText/result';
import { useFormatters } from '../../hooks/useFormatters';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { Coordinate } from '../../utils/geodesy';
import { Banner } from '../common/Banner';
import { Column } from '../common/Stack';
import { COORDINATE_ICON } from './placeLabels';
import { ResultRow } from './ResultRow';

interface Props {
  result: CoordinateResult;
  position: Coordinate | null;
}

/** The typed position, or why it can't be read, with a row for each thing that it may mean. */
export function CoordinateResults({ result, position }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const showOnMap = useShowOnMap();
  const choices = 'error' in result ? (result.choices ?? []) : [result];
  return (
    <Column gap="sm">
      {'error' in result && (
        <Banner icon="help-circle-outline" message={t(`coordinates.errors.${result.error}`)} />
      )}
      {choices.map((coordinate, index) => (
        <ResultRow
          key={index}
          icon={COORDINATE_ICON}
          title={formatCoordinates(coordinate)}
          subtitle={t('coordinates.title')}
          from={position}
          to={coordinate}
          onPress={() => showOnMap({ kind: 'place', coordinate }, coordinate)}
        />
      ))}
    </Column>
  );
}
