import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import { openTab, press, showText } from './support/steps';

test('roll call and battery', ({ party: { phone, groupId, buddies } }) => {
  const params = { path: { groupId } };
  return captureScenes(phone, [
    { name: 'standCheckIn-content', steps: [openTab('Buddies'), press(/^Check in to a stand/)] },
    {
      name: 'returnTime-content',
      variants: 'portrait',
      steps: [press(/^Aspen stand/), press(/^Set a return time/)],
    },
    {
      name: 'buddies-rollCall',
      variants: 'portrait',
      steps: [
        press('Set return time'),
        () => buddies[1]!.callApi(api => api.POST('/groups/{groupId}/check-out', { params })),
        showText(/Out since/),
      ],
    },
    { name: 'buddies-stopSharing', variants: 'all', steps: [press('I’m out')] },
    { name: 'buddies-checkedOut', steps: [press('Keep sharing'), showText('You’re out')] },
    {
      name: 'buddies-overdue',
      variants: 'portrait',
      steps: [
        ({ page }) =>
          page.evaluate(() => {
            const { services, stores } = window.preview;
            stores.ownReturn.getState().setDeadline(services.clock.getTimeMs() + 2000);
          }),
        press(/You’re overdue/),
      ],
    },
    {
      name: 'map-overdue',
      variants: 'portrait',
      steps: [
        press('I’m out'),
        press('Keep sharing'),
        () =>
          buddies[0]!.callApi(api =>
            api.PUT('/groups/{groupId}/return-deadline', {
              params,
              body: { returnDeadline: new Date().toISOString() },
            }),
          ),
        press(/Jo Rivera is overdue/),
      ],
    },
    {
      name: 'batterySaver-offer',
      steps: [
        ({ page }) =>
          page.evaluate(() =>
            window.preview.services.device.setBatteryState({ level: 0.18, isCharging: false }),
          ),
        () => phone.skipTime(60_000),
        showText('Your battery is low'),
      ],
    },
  ]);
});
