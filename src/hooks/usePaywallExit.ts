import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore, useStores } from './useAppStore';

/** Once the user is a subscriber, closes the paywall and continues the action that opened it. */
export function usePaywallExit(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { entitlement } = useStores();
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);

  useEffect(() => {
    if (isSubscriber && isFocused) {
      const { pendingAction } = entitlement.getState();
      navigation.goBack();
      pendingAction?.();
    }
  }, [entitlement, isFocused, isSubscriber, navigation]);

  useEffect(() => () => entitlement.getState().setPendingAction(null), [entitlement]);
}
