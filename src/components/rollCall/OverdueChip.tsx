import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { MapChip } from '../map/MapChip';

/** The collapsed form of the buddies' overdue banner. A press restores the banner. */
export function OverdueChip(): ReactElement | null {
  const { t } = useTranslation();
  const { hunters, isCollapsed, setCollapsed } = useAppStore('overdue', state => state);
  const ownId = useAppStore('account', state => state.user?.id);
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
          ? t('overdue.buddy.title', { name: getFirstName(buddies[0].displayName) })
          : t('map.overdueCount', { count: buddies.length })
      }
      onPress={() => setCollapsed(false)}
    />
  );
}
