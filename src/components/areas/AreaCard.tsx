import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { AreaFigures } from './AreaFigures';
import { AREA_ICON } from './areaIcon';
import { AreaPresenceLine } from './AreaPresenceLine';
import { DeleteAreaDialog } from './DeleteAreaDialog';

export function AreaCard({ areaId }: { areaId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useAppStore('areas', state => state.areas.find(({ id }) => id === areaId));
  const setSelection = useAppStore('map', state => state.setSelection);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  useEffect(() => {
    if (!area) {
      setSelection(null);
    }
  }, [area, setSelection]);
  if (!area) {
    return null;
  }

  return (
    <MapCard>
      <MapCardHeader
        leading={<IconBadge icon={AREA_ICON} />}
        title={area.name}
        subtitle={t('areas.area')}
        onClose={() => setSelection(null)}
      />
      <AreaFigures areaM2={area.areaM2} perimeterM={area.perimeterM} />
      <AreaPresenceLine area={area} />
      {area.notes && (
        <AppText variant="label" numberOfLines={3}>
          {area.notes}
        </AppText>
      )}
      <Row>
        <IconButton
          isOutlined
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('AreaEditor', { areaId })}
        />
        <IconButton
          isOutlined
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Row>
      {isConfirmingDeletion && (
        <DeleteAreaDialog area={area} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </MapCard>
  );
}
