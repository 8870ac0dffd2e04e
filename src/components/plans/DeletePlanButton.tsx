import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedPlan } from '../../domain/sharedPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { ServerConfirmDialog } from '../account/ServerConfirmDialog';
import { IconButton } from '../common/IconButton';

/** Shown to the plan's sender and to the group's leader. */
export function DeletePlanButton({ plan }: { plan: SharedPlan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownId = useAppStore('account', state => state.user?.id);
  const group = useAppStore('groups', state => state.groups.find(({ id }) => id === plan.groupId));
  const deletePlan = useAppStore('plans', state => state.deletePlan);
  const [isConfirming, setIsConfirming] = useState(false);
  if (ownId !== plan.userId && ownId !== group?.ownerId) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('plans.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ServerConfirmDialog
          title={t('common.deleteTitle', { name: plan.name })}
          message={t('plans.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePlan(plan).then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
