import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findReplacedPlan, MAX_PLAN_COUNT } from '../../domain/sharedPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { selectPlans } from '../../stores/buddies/planStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface Props {
  groupId: string;
  name: string;
  onPick(ids: ReadonlySet<string>): void;
}

/** Says what sharing under `name` will do: replace a plan, or exceed the group's limit. */
export function ShareNotes({ groupId, name, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const ownId = useAppStore('account', state => state.user?.id);
  const plans = useAppStore('plans', state => selectPlans(state, groupId));
  const preview = useAppStore('planPreview', state => state.preview);
  const replacedPlan = findReplacedPlan(plans, name, ownId);
  if (!replacedPlan) {
    return plans.length >= MAX_PLAN_COUNT ? (
      <Banner icon="alert-outline" tone="error" message={t('serverErrors.too_many_plans')} />
    ) : null;
  }
  return (
    <>
      <Banner icon="file-replace-outline" message={t('plans.share.replaces')} />
      {preview?.status === 'loaded' && preview.plan.id === replacedPlan.id && (
        <Button
          variant="outlined"
          label={t('plans.share.pickPrevious')}
          onPress={() => onPick(new Set(preview.content.items.map(({ record }) => record.id)))}
        />
      )}
    </>
  );
}
