import { useTranslation } from 'react-i18next';
import type { Fix } from '../domain/fix';
import { isNetworkEstimate } from '../domain/guidance/arrival';
import { useStores } from './useAppStore';
import { useFormatters } from './useFormatters';

/** Returns a function that reads the fix for a record. It refuses a network estimate with a notice. */
export function useGpsFix(): () => Fix | null {
  const { t } = useTranslation();
  const { location, notices } = useStores();
  const { formatHeight } = useFormatters();
  return () => {
    const { fix } = location.getState();
    if (fix && isNetworkEstimate(fix)) {
      const accuracy = formatHeight(fix.accuracyM ?? 0);
      notices.getState().showNotice(t('location.tooRough', { accuracy }));
      return null;
    }
    return fix;
  };
}
