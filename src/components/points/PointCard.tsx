import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useDirectionText } from '../../hooks/useDirectionText';
import { preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { DeleteButton } from '../common/DeleteButton';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { ExportButton } from '../files/ExportButton';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapCardActionRow } from '../map/MapCardActionRow';
import { MapCardDetails } from '../map/MapCardDetails';
import { NavigateButton } from '../navigation/NavigateButton';
import { StandCheckIn } from '../rollCall/StandCheckIn';
import { CATEGORY_ICONS } from './categoryIcons';
import { CoordinatesRow } from './CoordinatesRow';
import { DeletePointDialog } from './DeletePointDialog';

export function PointCard({ pointId }: { pointId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useAppStore('points', state => state.points);
  const point = useMemo(() => points.find(({ id }) => id === pointId), [pointId, points]);
  const direction = useDirectionText(point);
  const setSelection = useAppStore('map', state => state.setSelection);

  useEffect(() => {
    if (!point) {
      setSelection(null);
    }
  }, [point, setSelection]);
  if (!point) {
    return null;
  }

  const isStand = point.category === 'stand';
  const directions = isStand ? point.preferredWindDirections.join(', ') : '';
  const details = [directions && t('wind.goodWindList', { directions }), point.notes].filter(
    Boolean,
  );
  return (
    <MapCard
      actions={
        <MapCardActionRow mainButton={<NavigateButton target={{ type: 'point', id: pointId }} />}>
          <IconButton
            isOutlined
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PointForm', { point })}
          />
          <ExportButton kind="point" id={pointId} name={point.name} />
          <DeleteButton
            renderDialog={onClose => <DeletePointDialog point={point} onClose={onClose} />}
          />
        </MapCardActionRow>
      }
    >
      <MapCardHeader
        hasDetails
        leading={<IconBadge icon={CATEGORY_ICONS[point.category]} />}
        title={point.name}
        subtitle={[t(`points.categories.${point.category}`), direction].filter(Boolean).join(' · ')}
        onClose={() => setSelection(null)}
      />
      <MapCardDetails>
        <CoordinatesRow coordinate={point} name={point.name} elevationM={point.elevationM} />
        {details.length > 0 && (
          <AppText variant="label" numberOfLines={3}>
            {preventOrphanWord(details.join(' · '))}
          </AppText>
        )}
      </MapCardDetails>

      {isStand && <StandCheckIn point={point} />}
    </MapCard>
  );
}
