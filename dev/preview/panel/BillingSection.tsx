import type { ReactElement } from 'react';
import type { BillingBehavior } from '../../billing.fake';
import type { Preview } from '../createPreview';
import { Choice, Section } from './controls';

export function BillingSection({ preview }: { preview: Preview }): ReactElement {
  const { billing } = preview.services;
  const { subscription, behavior } = preview.state.phone.billing;
  return (
    <Section title="Billing">
      <Choice
        label="Subscription"
        options={{ Monthly: 'monthly', Yearly: 'yearly', Expired: undefined } as const}
        value={subscription?.plan}
        onChange={plan => (plan ? billing.grantSubscription(plan) : billing.expireSubscription())}
      />
      <Choice<BillingBehavior>
        label="Purchases"
        options={{
          Succeed: 'succeed',
          Cancel: 'cancel',
          Pend: 'pend',
          Fail: 'fail',
          'Never answer': 'neverAnswer',
        }}
        value={behavior}
        onChange={billing.setBehavior}
      />
    </Section>
  );
}
