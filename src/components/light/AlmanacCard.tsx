import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAlmanac } from '../../domain/daylight';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { formatClockTime, MINUTE_MS } from '../../utils/formatTime';
import type { Coordinate } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const EVENTS = [
  { key: 'dawnMs', icon: 'weather-hazy' },
  { key: 'sunriseMs', icon: 'weather-sunset-up' },
  { key: 'sunsetMs', icon: 'weather-sunset-down' },
  { key: 'duskMs', icon: 'weather-night' },
  { key: 'moonriseMs', icon: 'moon-waxing-crescent' },
  { key: 'moonsetMs', icon: 'moon-waning-crescent' },
] as const;

export function AlmanacCard({ position }: { position: Coordinate }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs(MINUTE_MS);
  const almanac = getAlmanac(position, nowMs, -new Date(nowMs).getTimezoneOffset());
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {EVENTS.map(({ key, icon }) => {
          const timeMs = almanac[key];
          return (
            <Row key={key} style={styles.cell}>
              <Icon name={icon} color="primaryStrong" />
              <Figure
                isSmall
                value={timeMs === null ? t('light.noEvent') : formatClockTime(timeMs)}
                caption={t(`light.events.${key}`)}
              />
            </Row>
          );
        })}
      </View>
      <AppText variant="label" color="onSurfaceVariant">
        {t('light.moonIllumination', { percentage: Math.round(almanac.moonIllumination * 100) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { width: '50%' },
});
