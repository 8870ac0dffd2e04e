import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/createTestPhone';
import { openTab, pressButton, renderApp } from '../support/renderApp';

test('the paywall states the renewal terms and links to both policies', async () => {
  const phone = await createTestPhone();
  const legalUrls = { termsUrl: 'https://a.test/terms', privacyUrl: 'https://a.test/privacy' };
  phone.services.config = { ...phone.services.config, ...legalUrls };
  await renderApp(phone);
  await openTab('Settings');
  await pressButton(/^Subscription/);

  await pressButton('Terms of use');
  await pressButton('Privacy policy');

  expect(screen.getByText(/renews at the same price/)).toBeOnTheScreen();
  expect(phone.services.links.getOpenedUrls()).toEqual(Object.values(legalUrls));
});
