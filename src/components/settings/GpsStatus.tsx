import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { formatAge, SECOND_MS } from '../../utils/formatTime';
import { Figure, FigureRow } from '../common/Figure';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';

const UNKNOWN_VALUE = '–';

export function GpsStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { formatCoordinates, formatHeight } = useFormatters();
  const fix = useAppStore('location', state => state.fix);
  const isReady = useLocationStatus() === 'ready';
  const nowMs = useNowMs(SECOND_MS);
  if (!fix) {
    return null;
  }
  const figures = {
    accuracy: fix.accuracyM === null ? UNKNOWN_VALUE : `±${formatHeight(fix.accuracyM)}`,
    elevation: fix.elevationM === null ? UNKNOWN_VALUE : formatHeight(fix.elevationM),
    fixAge: formatAge(nowMs - fix.timeMs),
  };
  return (
    <Section title={t('gpsSource.status')}>
      <ListRow
        leading={
          <Icon
            name={isReady ? 'crosshairs-gps' : 'crosshairs-question'}
            color={isReady ? 'success' : 'onSurfaceVariant'}
          />
        }
        title={t(isReady ? 'gpsSource.receiving' : 'gpsSource.lastPosition')}
        subtitle={formatCoordinates(fix)}
      />
      <Column style={styles.figures}>
        <FigureRow>
          {(['accuracy', 'elevation', 'fixAge'] as const).map(name => (
            <Figure
              key={name}
              isSmall
              isDimmed={!isReady}
              value={figures[name]}
              caption={t(`gpsSource.${name}`)}
            />
          ))}
        </FigureRow>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ figures: { padding: SPACING.lg } });
