import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasAlertBanner } from '../../hooks/useAlertBanners';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { useWind } from '../../hooks/useWind';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { CompactWindCard } from './CompactWindCard';
import { WindDial } from './WindDial';

const MIN_TEXT_WIDTH = 108;

export function WindCard(): ReactElement {
  const { t } = useTranslation();
  const wind = useWind();
  const setWindDirection = useAppStore('wind', state => state.setWindDirection);
  const setSelection = useAppStore('map', state => state.setSelection);
  const hasAlertBanner = useHasAlertBanner();
  if (useIsLandscapePhone() && hasAlertBanner) {
    return <CompactWindCard />;
  }
  return (
    <MapCard>
      <Row style={styles.content}>
        <View style={styles.dial}>
          <WindDial value={wind?.direction ?? null} onChange={setWindDirection} />
        </View>
        <Column style={styles.side}>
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

const styles = StyleSheet.create({
  // The negative margin leaves the text its minimum width in the narrowest side panel.
  dial: { justifyContent: 'center', marginLeft: -SPACING.sm },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  // On a narrow map the text wraps above the dial.
  content: { flexWrap: 'wrap-reverse', justifyContent: 'center', alignItems: 'stretch' },
  status: { flexGrow: 1, paddingBottom: SPACING.sm },
});
