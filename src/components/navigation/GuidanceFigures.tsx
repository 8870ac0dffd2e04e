import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guidance } from '../../domain/guidance/guidance';
import { MIN_DIRECTION_DISTANCE_M } from '../../hooks/useDirectionText';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCompassPoint } from '../../utils/formatBearing';
import { formatMeasurement, measureDistance } from '../../utils/formatDistance';
import { measureDuration } from '../../utils/formatTime';
import { normalizeBearing } from '../../utils/geodesy';
import { Figure, FigureRow } from '../common/Figure';

/** From this angle between the arrow and the bearing, the caption says that the bearing is direct. */
const MIN_DIRECT_CAPTION_ANGLE_DEG = 10;

interface Props {
  guidance: Guidance;
  isFinalLeg: boolean;
  isDimmed: boolean;
}

export function GuidanceFigures({ guidance, isFinalLeg, isDimmed }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { distanceM, bearingDeg, steeringBearingDeg, travelTimeMs } = guidance;
  const compassPoint = formatCompassPoint(bearingDeg);
  const angleDeg = Math.abs(normalizeBearing(bearingDeg - steeringBearingDeg + 180) - 180);
  const otherUnits = formatters.units === 'imperial' ? 'metric' : 'imperial';
  return (
    <FigureRow>
      <Figure
        {...formatters.measureDistance(distanceM)}
        caption={formatMeasurement(measureDistance(distanceM, otherUnits, 2))}
        isDimmed={isDimmed}
      />
      {distanceM < MIN_DIRECTION_DISTANCE_M ? (
        <Figure value="–" caption={t('common.here')} isDimmed={isDimmed} />
      ) : (
        <Figure
          {...formatters.measureBearing(bearingDeg)}
          caption={
            angleDeg < MIN_DIRECT_CAPTION_ANGLE_DEG
              ? compassPoint
              : t('navigation.direct', { compassPoint })
          }
          isDimmed={isDimmed}
        />
      )}
      <Figure
        {...measureDuration(travelTimeMs)}
        caption={t(isFinalLeg ? 'navigation.toGo' : 'navigation.toNext')}
        isDimmed={isDimmed}
      />
    </FigureRow>
  );
}
