import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from './useAppStore';

/** Closes a sign-in screen once the user is signed in, by whatever means. */
export function useSignInExit(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppStore('account', state => state.token !== null);
  useEffect(() => {
    if (isFocused && isSignedIn) {
      navigation.goBack();
    }
  }, [isFocused, isSignedIn, navigation]);
}
