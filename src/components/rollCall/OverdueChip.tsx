import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createShortNameGetter } from '../../domain/buddies/shortName';
import { useAppStore } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { MapChip } from '../map/MapChip';

/** The collapsed form of the buddies' overdue banner. A press restores the banner. */
export function OverdueChip(): ReactElement | null {
  const { t } = useTranslation();
  const { hunters, isCollapsed, setCollapsed } = useAppStore('overdue', state => state);
  const ownId = useAppStore('account', state => state.user?.id);
  const members = useMembers();
  const buddies = hunters.filter(({ userId }) => userId !== ownId);
  if (!isCollapsed || !buddies[0]) {
    return null;
  }
  return (
    <MapChip
      isAlert
      icon="timer-alert-outline"
      text={
        buddies.length === 1
          ? t('overdue.buddy.title', { name: createShortNameGetter(members)(buddies[0]) })
          : t('map.overdueCount', { count: buddies.length })
      }
      onPress={() => setCollapsed(false)}
    />
  );
}
