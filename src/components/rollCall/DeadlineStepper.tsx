import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clampDeadline, DEADLINE_STEP_MS } from '../../domain/buddies/rollCall';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { formatDeadline } from '../../utils/formatDeadline';
import { formatDuration, HOUR_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const STEPS = [
  { name: 'hourEarlier', unit: 'hour', stepMs: -HOUR_MS },
  { name: 'stepEarlier', unit: 'step', stepMs: -DEADLINE_STEP_MS },
  { name: 'stepLater', unit: 'step', stepMs: DEADLINE_STEP_MS },
  { name: 'hourLater', unit: 'hour', stepMs: HOUR_MS },
] as const;

interface Props {
  valueMs: number;
  nowMs: number;
  onChange(valueMs: number): void;
}

/** Large keys for gloves. There is no AM/PM or date to get wrong. */
export function DeadlineStepper({ valueMs, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const deadlineText = formatDeadline(valueMs, nowMs);
  useAnnouncement(deadlineText);
  return (
    <>
      <Column>
        <AppText variant="figure" isCentered>
          {deadlineText}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t('rollCall.picker.remaining', { duration: formatDuration(valueMs - nowMs) })}
        </AppText>
      </Column>
      <Row>
        {STEPS.map(({ name, unit, stepMs }) => {
          const nextMs = clampDeadline(valueMs + stepMs, nowMs);
          return (
            <Touchable
              key={name}
              aria-label={t(`rollCall.picker.${name}`)}
              disabled={nextMs === valueMs}
              onPress={() => onChange(nextMs)}
              style={styles.key}
            >
              <Icon name={stepMs < 0 ? 'minus' : 'plus'} color="primaryStrong" />
              <AppText variant="labelStrong" maxFontSizeMultiplier={1.3}>
                {t(`rollCall.picker.${unit}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
