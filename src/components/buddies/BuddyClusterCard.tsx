import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getVisiblePosition } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useMappedBuddies } from '../../hooks/useBuddies';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { SECOND_MS } from '../../utils/formatTime';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { BuddyRow } from './BuddyRow';

/** Both leave the cluster in view, and end inside a row to show that the list scrolls. */
const LIST_HEIGHT = 240;
const SHORT_LIST_HEIGHT = 120;

/** Lists the members of a cluster that zooming in would not separate, in the order of its label. */
export function BuddyClusterCard({ userIds }: { userIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs(SECOND_MS);
  const buddies = useMappedBuddies()
    .filter(buddy => userIds.includes(buddy.userId) && getVisiblePosition(buddy, nowMs))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const setSelection = useAppStore('map', state => state.setSelection);
  const fix = useAppStore('location', state => state.fix);
  const maxHeight = useIsShortLayout() ? SHORT_LIST_HEIGHT : LIST_HEIGHT;
  const isEmpty = buddies.length === 0;
  useEffect(() => {
    if (isEmpty) {
      setSelection(null);
    }
  }, [isEmpty, setSelection]);
  return (
    <MapCard>
      <MapCardHeader
        title={t('mapLabels.buddyCount', { count: buddies.length })}
        onClose={() => setSelection(null)}
      />
      <ScrollView nestedScrollEnabled persistentScrollbar style={[styles.rows, { maxHeight }]}>
        {buddies.map(buddy => (
          <BuddyRow key={buddy.userId} buddy={buddy} origin={fix} nowMs={nowMs} />
        ))}
      </ScrollView>
    </MapCard>
  );
}

// The rows have their own horizontal padding.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
