import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../domain/buddies/group';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { ServerConfirmDialog } from '../account/ServerConfirmDialog';
import { ServerTextDialog } from '../account/ServerTextDialog';
import { LinkRow } from '../common/LinkRow';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { JoinCodeButton } from './JoinCodeButton';

export function GroupSettingsSection({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { leaveGroup, renameGroup, replaceJoinCode } = useStores().groups.getState();
  const isLeader = useAppStore('account', state => state.user?.id === group.ownerId);
  const isAlone = useMembers().length === 1;
  const [dialog, setDialog] = useState<'rename' | 'replaceCode' | 'leave' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const consequence = isLeader ? ` ${t('groups.leave.leaderMessage')}` : '';
  return (
    <>
      <Section title={group.name}>
        <ListRow
          title={t('groups.code')}
          subtitle={t('groups.inviteHint')}
          trailing={<JoinCodeButton group={group} />}
        />
        {isLeader && (
          <LinkRow
            icon="pencil-outline"
            title={t('groups.rename')}
            onPress={() => setDialog('rename')}
          />
        )}
        {isLeader && (
          <LinkRow
            icon="autorenew"
            title={t('groups.replaceCode.action')}
            onPress={() => setDialog('replaceCode')}
          />
        )}
        <LinkRow
          isDestructive
          icon="exit-run"
          title={t('groups.leave.action')}
          onPress={() => setDialog('leave')}
        />
      </Section>
      {dialog === 'rename' && (
        <ServerTextDialog
          title={t('groups.rename')}
          submitLabel={t('common.save')}
          field={{ label: t('groups.name') }}
          initialText={group.name}
          onSubmit={name => renameGroup(group.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'replaceCode' && (
        <ServerConfirmDialog
          title={t('groups.replaceCode.title')}
          message={t('groups.replaceCode.message')}
          confirmLabel={t('groups.replaceCode.confirm')}
          onConfirm={() => replaceJoinCode(group.id)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'leave' && (
        <ServerConfirmDialog
          title={t('groups.leave.title', { name: group.name })}
          message={
            isAlone ? t('groups.leave.lastMessage') : t('groups.leave.message') + consequence
          }
          confirmLabel={t('groups.leave.confirm')}
          onConfirm={() => leaveGroup(group.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
