import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedPosition } from '../../domain/buddies/member';
import { getTravelTimeMs } from '../../domain/guidance/speed';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useNowMs } from '../../hooks/useNowMs';
import { formatCompassPoint } from '../../utils/formatBearing';
import { formatInteger } from '../../utils/formatDistance';
import { formatAge, MINUTE_MS, SECOND_MS } from '../../utils/formatTime';
import { getBearingDeg, getDistanceM } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { Figure, FigureRow } from '../common/Figure';
import { Row } from '../common/Stack';

/** The way to an SOS, and its coordinates with their age. */
export function SosFigures({ position }: { position: SharedPosition }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, measureBearing, measureDistance } = useFormatters();
  const fix = useAppStore('location', state => state.fix);
  const isFixStale = useAppStore('location', state => state.isFixStale);
  const isShortLayout = useIsShortLayout();
  const nowMs = useNowMs(SECOND_MS);
  const distanceM = fix ? getDistanceM(fix, position) : 0;
  const bearingDeg = fix ? getBearingDeg(fix, position) : 0;
  return (
    <>
      {fix && (
        <FigureRow>
          <Figure
            {...measureDistance(distanceM)}
            caption={t('sos.fromYou')}
            isDimmed={isFixStale}
          />
          <Figure
            {...measureBearing(bearingDeg)}
            caption={formatCompassPoint(bearingDeg)}
            isDimmed={isFixStale}
          />
          <Figure
            value={formatInteger(getTravelTimeMs(distanceM) / MINUTE_MS)}
            unit={t('sos.minutes')}
            caption={t('sos.onFoot')}
            isDimmed={isFixStale}
          />
        </FigureRow>
      )}
      <Row style={styles.position}>
        <AppText selectable variant={isShortLayout ? 'labelStrong' : 'body'}>
          {formatCoordinates(position)}
        </AppText>
        <AppText variant={isShortLayout ? 'caption' : 'label'} color="onSurfaceVariant">
          {t('buddies.member.age', { age: formatAge(nowMs - position.timeMs) })}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  position: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
});
