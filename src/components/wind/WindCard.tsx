import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useWind } from '../../hooks/useWind';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { WindDial } from './WindDial';

export function WindCard(): ReactElement {
  const { t } = useTranslation();
  const wind = useWind();
  const setWindDirection = useAppStore('wind', state => state.setWindDirection);
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    <MapCard>
      <Row gap="md" style={styles.content}>
        <WindDial value={wind?.direction ?? null} onChange={setWindDirection} />
        <Column isFlexible>
          <MapCardHeader title={t('wind.title')} onClose={() => setSelection(null)} />
          <Column style={styles.status}>
            <AppText variant={wind ? 'labelStrong' : 'label'}>
              {wind
                ? t('wind.from', { direction: t(`wind.directions.${wind.direction}`) })
                : t('wind.prompt')}
            </AppText>
            {wind && (
              <AppText variant="caption" color="onSurfaceVariant">
                {t('wind.age', { age: wind.age })}
              </AppText>
            )}
          </Column>
          {wind && (
            <Button
              variant="outlined"
              label={t('wind.clear')}
              onPress={() => setWindDirection(null)}
            />
          )}
        </Column>
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'stretch' }, status: { flexGrow: 1 } });
