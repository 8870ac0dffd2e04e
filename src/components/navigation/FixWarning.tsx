import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNetworkEstimate } from '../../domain/guidance/arrival';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAge } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

/** Says why the panel's figures cannot be trusted. */
export function FixWarning({ nowMs }: { nowMs: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const fix = useAppStore('location', state => state.fix);
  const isFixStale = useAppStore('location', state => state.isFixStale);
  if (!fix || !(isFixStale || isNetworkEstimate(fix))) {
    return null;
  }
  return (
    <Row>
      <Icon name="crosshairs-question" size={18} color="error" />
      <Column isFlexible>
        <AppText variant="labelStrong" color="error">
          {isFixStale
            ? t('navigation.staleFix', { age: formatAge(nowMs - fix.timeMs) })
            : t('navigation.networkFix', { accuracy: formatHeight(fix.accuracyM ?? 0) })}
        </AppText>
      </Column>
    </Row>
  );
}
