import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDayEndMs } from '../../domain/trip/trip';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/theme';
import { formatDay } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';

const PRESET_DAY_OFFSETS = [1, 3, 7, 14];

interface Props {
  endMs: number | null;
  nowMs: number;
  onChange(endMs: number): void;
}

export function EndDatePicker({ endMs, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dayText = endMs === null ? null : formatDay(endMs);
  useAnnouncement(dayText);
  return (
    <Column gap="sm" style={styles.picker}>
      <Row>
        <IconButton
          isOutlined
          icon="minus"
          label={t('trip.endDate.earlier')}
          isDisabled={endMs === null || endMs <= getDayEndMs(nowMs, 0)}
          onPress={() => onChange(getDayEndMs(endMs ?? nowMs, -1))}
        />
        <Column isFlexible>
          <AppText variant="label" color="onSurfaceVariant" isCentered>
            {t('trip.endDate.label')}
          </AppText>
          <AppText variant="heading" isCentered maxFontSizeMultiplier={1.15}>
            {dayText ?? t('trip.endDate.unset')}
          </AppText>
        </Column>
        <IconButton
          isOutlined
          icon="plus"
          label={t('trip.endDate.later')}
          onPress={() => onChange(getDayEndMs(endMs ?? nowMs, 1))}
        />
      </Row>
      <Row gap="xs" role="radiogroup" aria-label={t('trip.endDate.label')}>
        {PRESET_DAY_OFFSETS.map(dayOffset => (
          <Chip
            key={dayOffset}
            label={t('trip.endDate.preset', { count: dayOffset })}
            columnCount={PRESET_DAY_OFFSETS.length}
            isSelected={endMs === getDayEndMs(nowMs, dayOffset)}
            onPress={() => onChange(getDayEndMs(nowMs, dayOffset))}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { padding: SPACING.md },
});
