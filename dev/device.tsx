// The entry of `npm run android:dev` and `npm run ios:dev`: real adapters with the fake store.
import 'expo';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createPlatformServices } from '../src/platform/createPlatformServices';
import { BILLING_BEHAVIORS, createFakeBilling } from './billing.fake';

const platformServices = createPlatformServices();
const billing = createFakeBilling(platformServices.clock);
const services = { ...platformServices, billing };

// The fake store forgets purchases at a restart, so each launch starts subscribed.
billing.grantSubscription();
DevSettings.addMenuItem('Expire subscription', () => billing.expireSubscription());
for (const behavior of BILLING_BEHAVIORS) {
  DevSettings.addMenuItem(`Store: ${behavior}`, () => billing.setBehavior(behavior));
}

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
