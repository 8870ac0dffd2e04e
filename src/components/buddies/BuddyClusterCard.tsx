import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getVisiblePosition, type Member } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useMappedBuddies } from '../../hooks/useBuddies';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useNowMs } from '../../hooks/useNowMs';
import { SPACING } from '../../styles/theme';
import { SECOND_MS } from '../../utils/formatTime';
import { DirectionLabel } from '../common/DirectionLabel';
import { ListRow } from '../common/ListRow';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { BuddyAvatar } from './BuddyAvatar';
import { useBuddyStatus } from './useBuddyStatus';

/** Both leave the cluster in view, and end inside a row to show that the list scrolls. */
const LIST_HEIGHT = 240;
const SHORT_LIST_HEIGHT = 120;

function ClusterMemberRow({ buddy, nowMs }: { buddy: Member; nowMs: number }): ReactElement {
  const fix = useAppStore('location', state => state.fix);
  const setSelection = useAppStore('map', state => state.setSelection);
  const { position, state, text } = useBuddyStatus(buddy, nowMs);
  return (
    <ListRow
      title={buddy.displayName}
      subtitle={text}
      leading={<BuddyAvatar name={buddy.displayName} state={state} />}
      trailing={fix && position && <DirectionLabel from={fix} to={position} />}
      onPress={() => setSelection({ kind: 'buddy', id: buddy.userId })}
    />
  );
}

/** Lists the members of a cluster that zooming in would not separate, in the order of its label. */
export function BuddyClusterCard({ userIds }: { userIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs(SECOND_MS);
  const buddies = useMappedBuddies()
    .filter(buddy => userIds.includes(buddy.userId) && getVisiblePosition(buddy, nowMs))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const setSelection = useAppStore('map', state => state.setSelection);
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
          <ClusterMemberRow key={buddy.userId} buddy={buddy} nowMs={nowMs} />
        ))}
      </ScrollView>
    </MapCard>
  );
}

// The rows have their own horizontal padding.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
