import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIX_STALE_AFTER_MS } from '../../domain/fix';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { formatAge, SECOND_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { useEmergencyPosition } from './useEmergencyPosition';

/** The hunter's coordinates, large enough to read to a dispatcher. */
export function EmergencyPositionCard(): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatHeight } = useFormatters();
  const position = useEmergencyPosition();
  const ageMs = useNowMs(SECOND_MS) - (position?.timeMs ?? 0);
  return (
    <Card style={styles.card}>
      <AppText variant="labelStrong" color="onSurfaceVariant">
        {t('sos.yourPosition')}
        {position?.accuracyM
          ? ` · ${t('sos.accuracy', { accuracy: formatHeight(position.accuracyM) })}`
          : ''}
      </AppText>
      {position ? (
        <AppText variant="figure" selectable maxFontSizeMultiplier={1.15}>
          {formatCoordinates(position).replace(', ', '\n')}
        </AppText>
      ) : (
        <AppText>{t('sos.noFix')}</AppText>
      )}
      {position && ageMs >= FIX_STALE_AFTER_MS && (
        <AppText variant="bodyStrong" color="error">
          {t('sos.fixAge', { age: formatAge(ageMs) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.xs },
});
