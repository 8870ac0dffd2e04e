import { yupResolver } from '@hookform/resolvers/yup';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { ItemPicker } from '../components/plans/ItemPicker';
import { PLAN_ICON } from '../components/plans/PlanCard';
import { ShareNotes } from '../components/plans/ShareNotes';
import { usePickableItems } from '../components/plans/usePickableItems';
import { nameFormSchema } from '../domain/buddies/forms';
import { useAppStore } from '../hooks/useAppStore';
import { useOpenMap } from '../hooks/useOpenMap';
import { useServerAction } from '../hooks/useServerAction';
import { formatInteger } from '../utils/formatDistance';

export function SharePlanScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['SharePlan']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const { groupId, name = '' } = route.params;
  const group = useAppStore('groups', state => state.groups.find(({ id }) => id === groupId));
  const isOnline = useAppStore('device', state => state.isOnline);
  const sharePlan = useAppStore('plans', state => state.sharePlan);
  const items = usePickableItems();
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>(new Set());
  const pickedItems = items.filter(({ id }) => pickedIds.has(id));
  const count = pickedItems.length;
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameFormSchema),
    defaultValues: { text: name },
  });
  const typedName = useWatch({ control, name: 'text' });
  const { discardDialog, allowLeaving } = useDiscardGuard(count > 0 || typedName !== name);
  const submitForm = handleSubmit(async ({ text }) => {
    if ((await runAction(() => sharePlan(groupId, text, pickedItems))) && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  });

  if (items.length === 0) {
    return (
      <StackScreen title={t('plans.share.title')}>
        <EmptyState
          icon={PLAN_ICON}
          title={t('plans.share.emptyTitle')}
          message={t('plans.share.empty')}
          action={{ label: t('points.openMap'), icon: 'map-outline', onPress: openMap }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('plans.share.title')}
      isScrollable={false}
      icon={PLAN_ICON}
      footer={
        <>
          <ErrorBanner message={isOnline ? errorMessage : t('plans.share.offline')} />
          <Button
            icon="share-variant-outline"
            label={
              count > 0
                ? t('plans.share.submit', { count, number: formatInteger(count) })
                : t('plans.share.nothingPicked')
            }
            isDisabled={count === 0 || !isOnline}
            isLoading={isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <ItemPicker
        items={items}
        pickedIds={pickedIds}
        onChange={setPickedIds}
        header={
          <>
            <FormTextField
              control={control}
              name="text"
              label={t('plans.share.name')}
              hint={t('plans.share.privacy', { groupName: group?.name ?? '' })}
            />
            <ShareNotes groupId={groupId} name={typedName} onPick={setPickedIds} />
          </>
        }
      />
      {discardDialog}
    </StackScreen>
  );
}
