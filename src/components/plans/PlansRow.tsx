import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlanUnseen } from '../../domain/sharedPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { selectPlans } from '../../stores/buddies/planStore';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { PLAN_ICON, PlanTag } from './PlanCard';

/** The way from the Buddies screen to the group's plans, marked while one is unseen. */
export function PlansRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownId = useAppStore('account', state => state.user?.id);
  const planState = useAppStore('plans', state => state);
  const plans = selectPlans(planState, groupId);
  const unseenCount = plans.filter(plan => isPlanUnseen(plan, planState, ownId)).length;
  return (
    <ListRow
      title={t('plans.title')}
      subtitle={plans.length > 0 ? t('plans.count', { count: plans.length }) : t('plans.summary')}
      leading={<Icon name={PLAN_ICON} color="primaryStrong" />}
      trailing={
        <Row>
          {unseenCount > 0 && (
            <PlanTag isHighlighted label={t('plans.unseenCount', { count: unseenCount })} />
          )}
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Row>
      }
      onPress={() => navigation.navigate('Plans', { groupId })}
    />
  );
}
