import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCodeFormSchema } from '../../domain/buddies/forms';
import { useStores } from '../../hooks/useAppStore';
import { useSubscriberGate } from '../../hooks/useSubscriberGate';
import { ServerTextDialog } from '../account/ServerTextDialog';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';

/** Joining is free, so that everyone in a party can send and hear an SOS. */
export function AddGroupButtons({ isSecondary }: { isSecondary?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { groups, sharing } = useStores();
  const runAsSubscriber = useSubscriberGate();
  const [dialog, setDialog] = useState<'join' | 'create' | null>(null);
  const { createGroup, joinGroup } = groups.getState();
  const { connect } = sharing.getState();
  return (
    <Column gap="sm">
      <Button
        variant={isSecondary ? 'outlined' : 'primary'}
        icon="account-plus-outline"
        label={t('groups.join')}
        onPress={() => setDialog('join')}
      />
      <Button
        variant="outlined"
        icon="plus"
        label={t('groups.create')}
        onPress={() => runAsSubscriber(() => setDialog('create'))}
      />
      {dialog === 'join' && (
        <ServerTextDialog
          title={t('groups.join')}
          submitLabel={t('groups.joinAction')}
          field={{
            label: t('groups.code'),
            hint: t('groups.codeHint'),
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          schema={joinCodeFormSchema}
          onSubmit={joinCode => joinGroup(joinCode).then(connect)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'create' && (
        <ServerTextDialog
          title={t('groups.create')}
          submitLabel={t('groups.createAction')}
          field={{ label: t('groups.name') }}
          onSubmit={name => createGroup(name).then(connect)}
          onClose={() => setDialog(null)}
        />
      )}
    </Column>
  );
}
