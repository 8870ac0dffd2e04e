import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../domain/buddies/group';
import type { Member } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { SPACING } from '../../styles/theme';
import { ServerConfirmDialog } from '../account/ServerConfirmDialog';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { BuddyAvatar } from './BuddyAvatar';

export function MemberSection({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const members = useMembers();
  const ownId = useAppStore('account', state => state.user?.id);
  const removeMember = useAppStore('groups', state => state.removeMember);
  const [removal, setRemoval] = useState<Member | null>(null);
  return members.length === 0 ? null : (
    <>
      <Section title={t('groups.members')}>
        {members.map(member => {
          const { userId, displayName: name } = member;
          const canRemove = ownId === group.ownerId && userId !== ownId;
          return (
            <ListRow
              key={userId}
              title={userId === ownId ? t('groups.you', { name }) : name}
              subtitle={userId === group.ownerId ? t('groups.leader') : undefined}
              leading={<BuddyAvatar name={name} state="current" />}
              trailing={
                canRemove && (
                  <View style={styles.removeButton}>
                    <IconButton
                      color="onSurfaceVariant"
                      icon="account-remove-outline"
                      label={t('groups.removal.action', { name })}
                      onPress={() => setRemoval(member)}
                    />
                  </View>
                )
              }
            />
          );
        })}
      </Section>
      {removal && (
        <ServerConfirmDialog
          title={t('groups.removal.title', { name: removal.displayName })}
          message={t('groups.removal.message')}
          confirmLabel={t('groups.removal.confirm')}
          onConfirm={() => removeMember(group.id, removal.userId)}
          onClose={() => setRemoval(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons above, and keeps the row as tall as one without a button.
  removeButton: { marginRight: -SPACING.md, marginVertical: -SPACING.xs },
});
