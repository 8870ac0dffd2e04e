import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLastParkingPoint } from '../../domain/pointList';
import { useAppStore } from '../../hooks/useAppStore';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { ToolTile, type ToolProps } from '../map/ToolTile';
import { CATEGORY_ICONS } from './categoryIcons';

export function ParkingTool({ onClose }: ToolProps): ReactElement | null {
  const { t } = useTranslation();
  const { canNavigate, startNavigation } = useStartNavigation();
  const points = useAppStore('points', state => state.points);
  const parking = useMemo(() => findLastParkingPoint(points), [points]);
  if (!parking) {
    return null;
  }
  return (
    <ToolTile
      icon={CATEGORY_ICONS.parking}
      label={t('points.backTo', { name: parking.name })}
      isDisabled={!canNavigate}
      onPress={() => {
        onClose();
        startNavigation({ type: 'point', id: parking.id });
      }}
    />
  );
}
