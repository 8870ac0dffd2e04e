export const paywall = {
  title: 'Subscription',
  heading: 'Take the whole ridge with you',
  benefits: {
    charts: 'USGS topo charts, downloaded for no signal',
    navigation: 'Navigation to points and along routes',
    tracks: 'Track recording and backtrack',
    buddies: 'Live positions of your hunting party',
  },
  planNames: { monthly: 'Monthly', yearly: 'Yearly' },
  planPrices: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
  renewals: { monthly: 'Renews monthly at {{price}}', yearly: 'Renews yearly at {{price}}' },
  loadingPlans: 'Loading prices…',
  plansUnavailable: 'Can’t reach the store. Check your connection.',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  outcomes: {
    failed: 'The store couldn’t complete that, so nothing has changed. Try again.',
    pending: 'Your purchase is waiting for approval. It unlocks as soon as the store confirms it.',
    nothingToRestore: 'This store account has no active subscription.',
  },
  links: { termsUrl: 'Terms of use', privacyUrl: 'Privacy policy' },
  terms:
    'Payment is charged to your store account. The subscription renews at the same price each period unless you cancel at least 24 hours before it ends. Manage or cancel it in your store account.',
} as const;
