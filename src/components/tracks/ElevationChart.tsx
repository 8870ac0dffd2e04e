import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ElevationProfile } from '../../domain/elevationProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

const WIDTH = 280;
const HEIGHT = 64;
const MARGIN = 4;
/** A smaller range is drawn flat rather than stretched into mountains. */
const MIN_RANGE_M = 30;

export function ElevationChart({ profile }: { profile: ElevationProfile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeight } = useFormatters();
  const { points, lengthM, minElevationM, maxElevationM } = profile;
  const pixelsPerMeter =
    (HEIGHT - 2 * MARGIN) / Math.max(MIN_RANGE_M, maxElevationM - minElevationM);
  const line = points
    .map(
      ({ distanceM, elevationM }) =>
        `${(distanceM / lengthM) * WIDTH},${HEIGHT - MARGIN - (elevationM - minElevationM) * pixelsPerMeter}`,
    )
    .join(' L');
  const lowest = formatHeight(minElevationM);
  const highest = formatHeight(maxElevationM);
  return (
    <Row accessible role="img" aria-label={t('tracks.profileLabel', { lowest, highest })}>
      <View style={styles.axis}>
        <AppText variant="caption" color="onSurfaceVariant">
          {highest}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {lowest}
        </AppText>
      </View>
      <Column isFlexible>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`M0,${HEIGHT} L${line} V${HEIGHT} Z`} fill={colors.primaryContainer} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={colors.primaryStrong}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
});
