import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStores } from './useAppStore';

/** Returns a function that runs `action` now, or when the user comes back signed in. */
export function useSignInGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const { account } = useStores();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (account.getState().token !== null) {
        pendingAction.current?.();
      }
      pendingAction.current = null;
    }, [account]),
  );

  return action => {
    if (account.getState().token === null) {
      pendingAction.current = action;
      navigation.navigate('SignIn');
    } else {
      action();
    }
  };
}
