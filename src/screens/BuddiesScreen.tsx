import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupStatusLine } from '../components/buddies/GroupStatusLine';
import { GroupView } from '../components/buddies/GroupView';
import { JoinCodeButton } from '../components/buddies/JoinCodeButton';
import { NoGroupView } from '../components/buddies/NoGroupView';
import { TabScreen } from '../components/common/TabScreen';
import { useAppStore } from '../hooks/useAppStore';
import { selectActiveGroup } from '../stores/buddies/groupStore';

/** A longer group name needs the join code's width. The Groups screen always shows the code. */
const MAX_NAME_LENGTH_BESIDE_CODE = 28;

export function BuddiesScreen(): ReactElement {
  const { t } = useTranslation();
  const group = useAppStore('groups', selectActiveGroup);
  return group ? (
    <TabScreen
      title={group.name}
      hasNoticeSlot={false}
      subtitle={<GroupStatusLine />}
      action={
        <JoinCodeButton group={group} isCompact={group.name.length > MAX_NAME_LENGTH_BESIDE_CODE} />
      }
    >
      <GroupView group={group} />
    </TabScreen>
  ) : (
    <TabScreen title={t('buddies.title')}>
      <NoGroupView />
    </TabScreen>
  );
}
