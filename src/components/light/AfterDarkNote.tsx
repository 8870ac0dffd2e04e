import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findDuskMs } from '../../domain/daylight';
import { useCoarsePosition } from '../../hooks/useCoarsePosition';
import { formatClockTime, HOUR_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

/** Shown while it is still light and the walk will end after last light. */
export function AfterDarkNote({
  nowMs,
  travelTimeMs,
}: {
  nowMs: number;
  travelTimeMs: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  const duskMs = useMemo(
    () => position && findDuskMs(position, hourStartMs),
    [hourStartMs, position],
  );
  if (duskMs === null || duskMs < nowMs || duskMs > nowMs + travelTimeMs) {
    return null;
  }
  return (
    <Row>
      <Icon name="weather-night" size={18} color="onSurfaceVariant" />
      <Column isFlexible>
        <AppText variant="label">
          {t('light.arrivalAfterDark', { time: formatClockTime(duskMs) })}
        </AppText>
      </Column>
    </Row>
  );
}
