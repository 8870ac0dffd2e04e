import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';

/** Shows the live compass reading, and hands it over on a press. */
export function CompassReadingButton({
  onRead,
}: {
  onRead(trueBearingDeg: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatBearing } = useFormatters();
  const headingDeg = useAppStore('compass', state => state.compassHeadingDeg);
  const isSavingPower = useAppStore('settings', state => state.settings.powerSavingMode);
  return (
    <Column gap="xs">
      <Button
        variant="outlined"
        icon="compass-outline"
        label={
          headingDeg === null
            ? t('compass.projection.noCompass')
            : t('compass.projection.useCompass', { bearing: formatBearing(headingDeg) })
        }
        isDisabled={headingDeg === null}
        onPress={() => headingDeg !== null && onRead(headingDeg)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t(isSavingPower ? 'battery.saver.compassPaused' : 'compass.projection.compassHint')}
      </AppText>
    </Column>
  );
}
