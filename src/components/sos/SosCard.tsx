import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocatedAlerts } from '../../hooks/useLocatedAlerts';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { MapCard } from '../map/MapCard';
import { MapCardDetailsToggle } from '../map/MapCardDetails';
import { SosActions } from './SosActions';
import { SosFigures } from './SosFigures';
import { SosResponses } from './SosResponses';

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
    <MapCard actions={<SosActions alert={alert} />}>
      <Row style={styles.summary}>
        <Column isFlexible gap="xs">
          {alert.position ? (
            <SosFigures position={alert.position} />
          ) : (
            <AppText>{t('sos.noPosition', { name: alert.displayName })}</AppText>
          )}
        </Column>
        <Column style={styles.buttons}>
          <IconButton icon="close" label={t('common.close')} onPress={() => setSelection(null)} />
          <MapCardDetailsToggle />
        </Column>
      </Row>
      <SosResponses alert={alert} />
    </MapCard>
  ) : null;
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  buttons: { marginVertical: -SPACING.sm, marginHorizontal: -SPACING.md },
});
