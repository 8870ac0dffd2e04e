import { useNavigation } from '@react-navigation/native';
import { useStores } from './useAppStore';

/** The one gate for subscriber features. It runs `action` now, or after a purchase on the paywall. */
export function useSubscriberGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const { entitlement } = useStores();
  return action => {
    const { isSubscriber, setPendingAction } = entitlement.getState();
    if (isSubscriber) {
      action();
    } else {
      setPendingAction(action);
      navigation.navigate('Paywall');
    }
  };
}
