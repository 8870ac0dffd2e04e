import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestPosition } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useNowMs } from '../../hooks/useNowMs';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { OverdueHunter } from '../../stores/buddies/overdueStore';
import { formatDeadline } from '../../utils/formatDeadline';
import { formatAge, SECOND_MS } from '../../utils/formatTime';
import { AlertBanner } from '../sos/AlertBanner';

function OwnBanner({ deadlineMs, nowMs }: { deadlineMs: number; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AlertBanner
      kind="overdue"
      title={t('overdue.own.title')}
      details={t('overdue.own.details', { time: formatDeadline(deadlineMs, nowMs) })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Buddies' }, { pop: true })}
    />
  );
}

/** With several buddies overdue, each press goes on to the next. */
function BuddyBanner({
  buddies,
  nowMs,
}: {
  buddies: OverdueHunter[];
  nowMs: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const setCollapsed = useAppStore('overdue', state => state.setCollapsed);
  const members = Object.values(useAppStore('members', state => state.membersByGroupId)).flat();
  const selectedIndex = useAppStore('map', ({ selection }) =>
    buddies.findIndex(({ userId }) => selection?.kind === 'buddy' && userId === selection.id),
  );
  const buddy = buddies[Math.max(0, selectedIndex)];
  const nextId = buddies[(selectedIndex + 1) % buddies.length]?.userId;
  if (!buddy || !nextId) {
    return null;
  }
  const position = findLatestPosition(members, { userId: buddy.userId }, nowMs);
  const details = [
    t('overdue.buddy.details', { time: formatDeadline(buddy.deadlineMs, nowMs) }),
    position
      ? t('overdue.lastSeen', { age: formatAge(nowMs - position.timeMs) })
      : t('overdue.noPosition'),
    buddies.length > 1 && t('overdue.more', { count: buddies.length - 1 }),
  ];
  return (
    <AlertBanner
      kind="overdue"
      title={t('overdue.buddy.title', { name: buddy.displayName })}
      details={details.filter(Boolean).join(' · ')}
      onPress={() =>
        showOnMap(
          { kind: 'buddy', id: nextId },
          findLatestPosition(members, { userId: nextId }, nowMs),
        )
      }
      onCollapse={() => setCollapsed(true)}
    />
  );
}

export function OverdueBanners(): ReactElement {
  const { hunters, isCollapsed } = useAppStore('overdue', state => state);
  const ownId = useAppStore('account', state => state.user?.id);
  const nowMs = useNowMs(15 * SECOND_MS);
  const own = hunters.find(({ userId }) => userId === ownId);
  return (
    <>
      {own && <OwnBanner deadlineMs={own.deadlineMs} nowMs={nowMs} />}
      {!isCollapsed && (
        <BuddyBanner buddies={hunters.filter(({ userId }) => userId !== ownId)} nowMs={nowMs} />
      )}
    </>
  );
}
