import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WIND_DIRECTIONS } from '../../domain/point';
import { useAppStore } from '../../hooks/useAppStore';
import { useWind } from '../../hooks/useWind';
import { SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { MapCard } from '../map/MapCard';
import { WindDirectionButton } from './WindDirectionButton';

const COLUMN_COUNT = 4;

/** The wind card for a screen too short for the dial: the directions are in two rows. */
export function CompactWindCard(): ReactElement {
  const { t } = useTranslation();
  const wind = useWind();
  const setWindDirection = useAppStore('wind', state => state.setWindDirection);
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    <MapCard>
      <Row style={styles.content}>
        <Column>
          <AppText role="heading" variant="captionStrong">
            {t('wind.compactTitle')}
          </AppText>
          <View role="radiogroup" aria-label={t('wind.dial')} style={styles.grid}>
            {WIND_DIRECTIONS.map(direction => (
              <WindDirectionButton
                key={direction}
                direction={direction}
                isSelected={direction === wind?.direction}
                onSelect={setWindDirection}
              />
            ))}
          </View>
        </Column>
        <Column style={styles.buttons}>
          <IconButton icon="close" label={t('common.close')} onPress={() => setSelection(null)} />
          {wind && (
            <IconButton
              isOutlined
              icon="eraser"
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
  content: { alignItems: 'stretch', justifyContent: 'space-between' },
  grid: {
    width: COLUMN_COUNT * (TOUCH_TARGET_SIZE + SPACING.sm),
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  buttons: { justifyContent: 'space-between' },
});
