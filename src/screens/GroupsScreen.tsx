import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddGroupButtons } from '../components/buddies/AddGroupButtons';
import { ConnectionBanner } from '../components/buddies/ConnectionBanner';
import { GroupPicker } from '../components/buddies/GroupPicker';
import { GroupSettingsSection } from '../components/buddies/GroupSettingsSection';
import { MemberSection } from '../components/buddies/MemberSection';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { useAppStore } from '../hooks/useAppStore';
import { selectActiveGroup } from '../stores/buddies/groupStore';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const group = useAppStore('groups', selectActiveGroup);
  return (
    <StackScreen title={t('groups.title')}>
      {group ? (
        <Column key={group.id} gap="lg">
          <ConnectionBanner />
          <GroupPicker />
          <GroupSettingsSection group={group} />
          <MemberSection group={group} />
        </Column>
      ) : (
        <EmptyState
          icon="account-group"
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
        />
      )}
      <AddGroupButtons isSecondary={!!group} />
    </StackScreen>
  );
}
