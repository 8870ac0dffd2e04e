import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LoadingState } from '../components/common/LoadingState';
import { Column } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { PLAN_ICON, PlanCard } from '../components/plans/PlanCard';
import { usePlanRefresh } from '../components/plans/usePlanRefresh';
import { useAppStore } from '../hooks/useAppStore';

export function PlansScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Plans']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = route.params;
  const plans = useAppStore('plans', state => state.plansByGroupId[groupId]);
  const { status, retry } = usePlanRefresh(groupId);
  return (
    <StackScreen
      title={t('plans.title')}
      icon={PLAN_ICON}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('plans.share.title')}
          onPress={() => navigation.navigate('SharePlan', { groupId })}
        />
      }
    >
      {status === 'offline' && <Banner icon="cloud-off-outline" message={t('plans.offline')} />}
      {status === 'unreachable' && (
        <Banner
          icon="cloud-off-outline"
          tone="error"
          message={t('serverErrors.unreachable')}
          action={{ label: t('plans.retry'), onPress: retry }}
        />
      )}
      {!plans && status === 'loading' && <LoadingState label={t('plans.loading')} />}
      {plans?.length === 0 ? (
        <EmptyState icon={PLAN_ICON} title={t('plans.emptyTitle')} message={t('plans.empty')} />
      ) : (
        <Column gap="sm">
          {plans?.map(plan => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
        </Column>
      )}
    </StackScreen>
  );
}
