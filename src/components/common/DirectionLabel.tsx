import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_DIRECTION_DISTANCE_M } from '../../hooks/useDirectionText';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCompassPoint } from '../../utils/formatBearing';
import { getBearingDeg, getDistanceM, type Coordinate } from '../../utils/geodesy';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface Props {
  from: Coordinate;
  to: Coordinate;
  /** Says that `to` is the center of an area, which `from` may be inside. */
  isCenter?: boolean;
}

/** The distance and direction at the end of a list row. */
export function DirectionLabel({ from, to, isCenter }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceM = getDistanceM(from, to);
  if (distanceM < MIN_DIRECTION_DISTANCE_M) {
    return <AppText variant="bodyStrong">{t('common.here')}</AppText>;
  }
  const bearingDeg = getBearingDeg(from, to);
  const compassPoint = formatCompassPoint(bearingDeg);
  return (
    <View style={styles.label}>
      <AppText variant="bodyStrong">{formatDistance(distanceM)}</AppText>
      <Row gap="xs">
        <Icon
          name="arrow-up"
          size={14}
          color="onSurfaceVariant"
          rotationDeg={Math.round(bearingDeg)}
        />
        <AppText variant="label" color="onSurfaceVariant">
          {isCenter ? t('common.toCenter', { compassPoint }) : compassPoint}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'flex-end' } });
