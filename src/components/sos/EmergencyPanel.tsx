import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIX_STALE_AFTER_MS } from '../../domain/fix';
import { useAppStore } from '../../hooks/useAppStore';
import { useEmergencyLinks } from '../../hooks/useEmergencyLinks';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { formatAge, SECOND_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';

/** The hunter's coordinates, large enough to read to a dispatcher, and the ways to reach one. */
export function EmergencyPanel(): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatHeight } = useFormatters();
  const { call911, sendText } = useEmergencyLinks();
  const alertPosition = useAppStore('sos', state => state.ownAlert?.position ?? null);
  const position = useAppStore('location', state => state.fix) ?? alertPosition;
  const ageMs = useNowMs(SECOND_MS) - (position?.timeMs ?? 0);
  return (
    <>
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
      <Row style={styles.buttons}>
        <Button
          isFlexible
          variant="danger"
          icon="phone"
          label={t('sos.call911')}
          onPress={call911}
        />
        <Button
          isFlexible
          variant="outlined"
          icon="message-text-outline"
          label={t('sos.sendText')}
          onPress={() => sendText(position)}
        />
      </Row>
      <Banner icon="information-outline" tone="safety" message={t('sos.notEmergencyServices')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.xs },
  buttons: { flexWrap: 'wrap' },
});
