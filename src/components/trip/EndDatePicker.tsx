import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDayEndMs } from '../../domain/trip/trip';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/theme';
import { formatDay } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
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
    <Column gap="md" style={styles.picker}>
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
      <SegmentedControl
        label={t('trip.endDate.label')}
        options={PRESET_DAY_OFFSETS}
        value={PRESET_DAY_OFFSETS.find(dayOffset => endMs === getDayEndMs(nowMs, dayOffset))}
        getOptionLabel={dayOffset => t('trip.endDate.preset', { count: dayOffset })}
        onChange={dayOffset => onChange(getDayEndMs(nowMs, dayOffset))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
