import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocatedAlerts } from '../../hooks/useLocatedAlerts';
import { AppText } from '../common/AppText';
import { MapCard } from '../map/MapCard';
import { SosActions } from './SosActions';
import { SosFigures } from './SosFigures';

export function SosCard({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const alert = useLocatedAlerts().find(other => other.userId === userId);
  const markSeen = useAppStore('alerts', state => state.markSeen);
  const setSelection = useAppStore('map', state => state.setSelection);
  const isFocused = useIsFocused();
  // "Seen" cancels this hunter's email and reassures the sender, so the card must be on screen.
  const isOnScreen = useAppStore('device', state => state.isForeground) && isFocused;

  useEffect(() => {
    if (!alert) {
      setSelection(null);
    } else if (isOnScreen) {
      markSeen(alert);
    }
  }, [alert, isOnScreen, markSeen, setSelection]);

  return alert ? (
    <MapCard>
      {alert.position ? (
        <SosFigures position={alert.position} />
      ) : (
        <AppText>{t('sos.noPosition', { name: alert.displayName })}</AppText>
      )}
      <SosActions alert={alert} />
    </MapCard>
  ) : null;
}
