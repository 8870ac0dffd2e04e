import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { StackScreen } from '../components/common/StackScreen';
import { AddPlanButton } from '../components/plans/AddPlanButton';
import { DeletePlanButton } from '../components/plans/DeletePlanButton';
import { PLAN_ICON } from '../components/plans/PlanCard';
import { PlanContent } from '../components/plans/PlanContent';
import { useAppStore } from '../hooks/useAppStore';
import { selectPlans } from '../stores/buddies/planStore';

export function PlanScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Plan']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, planId } = route.params;
  const plan = useAppStore('plans', state =>
    selectPlans(state, groupId).find(({ id }) => id === planId),
  );
  const { preview, openPreview, closePreview } = useAppStore('planPreview', state => state);
  // Each list from the server brings new objects; only a new version needs another download.
  const loadPlan = useEffectEvent(() => plan && openPreview(plan));
  useEffect(() => {
    void loadPlan();
    return closePreview;
  }, [closePreview, planId, plan?.version]);

  return (
    <StackScreen
      title={t('plans.preview.title')}
      isScrollable={false}
      action={plan && <DeletePlanButton plan={plan} />}
      icon={PLAN_ICON}
      footer={preview?.status === 'loaded' && <AddPlanButton preview={preview} />}
    >
      {plan ? (
        <PlanContent />
      ) : (
        <EmptyState
          icon={PLAN_ICON}
          message={t('plans.preview.gone')}
          action={{ label: t('plans.preview.backToPlans'), onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
