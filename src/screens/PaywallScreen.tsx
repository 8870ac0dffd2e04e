import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitList } from '../components/billing/BenefitList';
import { LegalLinks } from '../components/billing/LegalLinks';
import { PlanPicker } from '../components/billing/PlanPicker';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { LoadingState } from '../components/common/LoadingState';
import { RidgeIllustration } from '../components/common/RidgeIllustration';
import { StackScreen } from '../components/common/StackScreen';
import type { PlanId } from '../domain/entitlement';
import { useAppStore } from '../hooks/useAppStore';
import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { usePaywallExit } from '../hooks/usePaywallExit';
import { usePlans } from '../hooks/usePlans';
import { useSignInGate } from '../hooks/useSignInGate';
import type { BillingOutcome } from '../stores/entitlementStore';
import { preventOrphanWord } from '../utils/lineBreaks';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { plans, reloadPlans } = usePlans();
  const purchasePlan = useAppStore('entitlement', state => state.purchasePlan);
  const restorePurchase = useAppStore('entitlement', state => state.restorePurchase);
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly');
  const [status, setStatus] = useState<BillingOutcome | 'purchasing' | 'restoring' | null>(null);
  const runSignedIn = useSignInGate();
  const isShortLayout = useIsShortLayout();
  usePaywallExit();

  const plan = Array.isArray(plans)
    ? (plans.find(({ id }) => id === preferredPlanId) ?? plans[0])
    : undefined;

  async function startPurchase(planId: PlanId): Promise<void> {
    setStatus('purchasing');
    setStatus(await purchasePlan(planId));
  }

  async function startRestore(): Promise<void> {
    setStatus('restoring');
    setStatus(await restorePurchase());
  }

  return (
    <StackScreen
      isModal
      title={t('paywall.title')}
      icon="star"
      footer={
        <>
          {(status === 'failed' || status === 'pending' || status === 'nothingToRestore') && (
            <Banner
              icon={status === 'failed' ? 'alert-circle-outline' : 'information-outline'}
              tone={status === 'failed' ? 'error' : 'info'}
              message={t(`paywall.outcomes.${status}`)}
            />
          )}
          {plan && (
            <AppText variant="labelStrong" isCentered>
              {t(`paywall.renewals.${plan.id}`, { price: plan.formattedPrice })}
            </AppText>
          )}
          <Button
            label={t('paywall.subscribe')}
            isDisabled={!plan || status === 'restoring'}
            isLoading={status === 'purchasing'}
            onPress={() => plan && startPurchase(plan.id)}
          />
        </>
      }
    >
      {!isShortLayout && <RidgeIllustration icon="star" />}
      <AppText role="heading" variant="subheading" isCentered maxFontSizeMultiplier={1.15}>
        {preventOrphanWord(t('paywall.heading'))}
      </AppText>
      <BenefitList />
      {plans === 'loading' && <LoadingState label={t('paywall.loadingPlans')} />}
      {plans === 'unavailable' && (
        <Banner
          icon="cloud-off-outline"
          tone="error"
          message={t('paywall.plansUnavailable')}
          action={{ label: t('common.retry'), onPress: reloadPlans }}
        />
      )}
      {Array.isArray(plans) && (
        <PlanPicker plans={plans} selectedId={plan?.id} onChange={setPreferredPlanId} />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('paywall.terms')}
      </AppText>
      <Button
        variant="text"
        label={t('paywall.restore')}
        isDisabled={status === 'purchasing'}
        isLoading={status === 'restoring'}
        onPress={() => runSignedIn(startRestore)}
      />
      <LegalLinks />
    </StackScreen>
  );
}
