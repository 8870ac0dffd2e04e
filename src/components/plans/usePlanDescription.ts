import { useTranslation } from 'react-i18next';
import type { SharedPlan } from '../../domain/sharedPlan';
import { formatDate } from '../../utils/formatTime';

/** "Jo Ruiz · Nov 1, 2026 · Version 2" */
export function usePlanDescription({ displayName, updatedAt, version }: SharedPlan): string {
  const { t } = useTranslation();
  const versionText = version > 1 && t('plans.version', { version });
  return [displayName, formatDate(Date.parse(updatedAt)), versionText].filter(Boolean).join(' · ');
}
