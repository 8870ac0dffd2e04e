export const onboarding = {
  title: 'Know the ground. Get\u00a0everyone\u00a0home.',
  charts: {
    title: 'Topo charts with no signal',
    description: 'Download USGS charts at home and use them anywhere.',
  },
  navigation: {
    title: 'Find your stand in the dark',
    description: 'Mark spots, follow the arrow and backtrack to the truck.',
  },
  buddies: {
    title: 'See your hunting party',
    description: 'Share positions with your group, and hide whenever you like.',
  },
  locationReason:
    'Ridgetine needs your location to show you on the map. No one else sees it unless you share it with a group.',
  allowLocation: 'Allow location',
  skip: 'Skip for now',
} as const;
