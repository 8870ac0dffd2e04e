import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPercentage } from '../../domain/chartRegion';
import type { CheckResult } from '../../domain/trip/outcomes';
import { checkCoverage, selectRegionsAt, type TripCoverage } from '../../domain/trip/tripCoverage';
import type { TripItem } from '../../domain/trip/tripItems';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { formatInteger } from '../../utils/formatDistance';

const MAX_LISTED_NAME_COUNT = 3;

/** Looks at the chart files under `items`, again each time that `visitCount` changes. */
export function useChartCheck(
  items: TripItem[],
  visitCount: number,
): { result: CheckResult; coverage: TripCoverage } {
  const { t } = useTranslation();
  const { charts } = useStores();
  const regions = useAppStore('charts', state => state.regions);
  const request = useMemo(() => ({ items, visitCount }), [items, visitCount]);
  const [verifiedRequest, setVerifiedRequest] = useState<typeof request>();
  const coverage = useMemo(() => checkCoverage(items, regions), [items, regions]);

  useEffect(() => {
    let isCurrent = true;
    async function verifyRegions(): Promise<void> {
      for (const { id } of selectRegionsAt(request.items, charts.getState().regions)) {
        await charts.getState().verifyRegion(id);
        if (!isCurrent) {
          return;
        }
      }
      setVerifiedRequest(request);
    }
    void verifyRegions();
    return () => {
      isCurrent = false;
    };
  }, [charts, request]);

  const { outcome, uncoveredItems, incompleteRegion } = coverage;
  const names = uncoveredItems.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const unlistedCount = uncoveredItems.length - names.length;
  const suffix = t('files.import.moreNames', { number: formatInteger(unlistedCount) });
  const values = {
    count: items.length,
    number: formatInteger(items.length),
    names: unlistedCount > 0 ? `${names.join(', ')} ${suffix}` : names.join(', '),
    chartName: incompleteRegion?.name ?? '',
    percentage: incompleteRegion ? getPercentage(incompleteRegion) : 0,
  };
  const isVerified = verifiedRequest === request;
  return {
    coverage,
    result: { check: 'charts', outcome: isVerified ? outcome : 'checking', values },
  };
}
