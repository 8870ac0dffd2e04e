import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { CheckList } from '../components/trip/CheckList';
import { DestinationRow } from '../components/trip/DestinationRow';
import { EndDatePicker } from '../components/trip/EndDatePicker';
import { useAccountChecks } from '../components/trip/useAccountChecks';
import { useChartCheck } from '../components/trip/useChartCheck';
import { useDeviceChecks } from '../components/trip/useDeviceChecks';
import { useFixes } from '../components/trip/useFixes';
import { useSubscriptionCheck } from '../components/trip/useSubscriptionCheck';
import { useTripItems } from '../components/trip/useTripItems';
import { useVisitCount } from '../components/trip/useVisitCount';
import { getCurrentTrip } from '../domain/trip/trip';
import { clusterItems, selectItemsNear } from '../domain/trip/tripItems';
import { useAppStore } from '../hooks/useAppStore';
import { useNowMs } from '../hooks/useNowMs';
import { MINUTE_MS } from '../utils/formatTime';

export function TripCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs(MINUTE_MS);
  const trip = useAppStore('trip', state => getCurrentTrip(state.trip, nowMs));
  const { endMs, destination } = trip;
  const updateTrip = useAppStore('trip', state => state.updateTrip);
  const { visitCount, checkAgain } = useVisitCount();
  const allItems = useTripItems();
  const items = useMemo(() => selectItemsNear(allItems, destination), [allItems, destination]);
  const hasSeveralClusters = useMemo(() => clusterItems(allItems).length > 1, [allItems]);
  const chartCheck = useChartCheck(items, visitCount);
  const fixes = useFixes(chartCheck.coverage, checkAgain);
  const results = [
    useSubscriptionCheck(trip, nowMs),
    chartCheck.result,
    ...useDeviceChecks(visitCount),
    ...useAccountChecks(),
  ];
  return (
    <StackScreen title={t('trip.title')}>
      <Section>
        <EndDatePicker
          endMs={endMs}
          nowMs={nowMs}
          onChange={timeMs => updateTrip({ endMs: timeMs })}
        />
        {(hasSeveralClusters || destination) && <DestinationRow destination={destination} />}
      </Section>
      <CheckList results={results} fixes={fixes} />
    </StackScreen>
  );
}
