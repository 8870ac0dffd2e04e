import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getAreaBounds } from '../../domain/area';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenChartDownload } from '../../hooks/useOpenChartDownload';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DeleteButton } from '../common/DeleteButton';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { ExportButton } from '../files/ExportButton';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapCardActionRow } from '../map/MapCardActionRow';
import { MapCardDetails } from '../map/MapCardDetails';
import { AreaFigures } from './AreaFigures';
import { AREA_ICON } from './areaIcon';
import { AreaPresenceLine } from './AreaPresenceLine';
import { DeleteAreaDialog } from './DeleteAreaDialog';

export function AreaCard({ areaId }: { areaId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChartDownload = useOpenChartDownload();
  const area = useAppStore('areas', state => state.areas.find(({ id }) => id === areaId));
  const setSelection = useAppStore('map', state => state.setSelection);

  useEffect(() => {
    if (!area) {
      setSelection(null);
    }
  }, [area, setSelection]);
  if (!area) {
    return null;
  }

  return (
    <MapCard
      actions={
        <MapCardActionRow
          mainButton={
            <Button
              isFlexible
              icon="download-outline"
              label={t('areas.downloadCharts')}
              onPress={() => openChartDownload({ bbox: getAreaBounds(area), name: area.name })}
            />
          }
        >
          <IconButton
            isOutlined
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AreaEditor', { areaId })}
          />
          <ExportButton kind="area" id={areaId} name={area.name} />
          <DeleteButton
            renderDialog={onClose => <DeleteAreaDialog area={area} onClose={onClose} />}
          />
        </MapCardActionRow>
      }
    >
      <MapCardHeader
        hasDetails
        leading={<IconBadge icon={AREA_ICON} />}
        title={area.name}
        subtitle={t('areas.area')}
        onClose={() => setSelection(null)}
      />
      <AreaPresenceLine area={area} />
      <MapCardDetails>
        <AreaFigures areaM2={area.areaM2} perimeterM={area.perimeterM} />
        {area.notes && (
          <AppText variant="label" numberOfLines={3}>
            {area.notes}
          </AppText>
        )}
      </MapCardDetails>
    </MapCard>
  );
}
