import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPanel } from '../../hooks/useOpenPanel';
import { LinkRow } from '../common/LinkRow';
import { type ToolProps, ToolTile } from '../map/ToolTile';

const TRIP_CHECK_ICON = 'clipboard-check-outline';

export function TripCheckTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const openPanel = useOpenPanel();

  function openTripCheck(): void {
    onClose();
    openPanel('TripCheck');
  }

  return <ToolTile icon={TRIP_CHECK_ICON} label={t('trip.title')} onPress={openTripCheck} />;
}

export function TripCheckRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={TRIP_CHECK_ICON}
      title={t('trip.title')}
      subtitle={t('trip.summary')}
      onPress={() => navigation.navigate('TripCheck')}
    />
  );
}
