import { useNavigation } from '@react-navigation/native';
import { useAppStore } from './useAppStore';

export type VerificationPurpose = 'signIn' | 'confirmEmail' | 'setPassword';

/** Returns a function that mails a code and then opens the screen that takes it. */
export function useRequestCode(): (email: string, purpose: VerificationPurpose) => Promise<void> {
  const navigation = useNavigation();
  const requestMagicLink = useAppStore('account', state => state.requestMagicLink);
  return async (email, purpose) => {
    await requestMagicLink(email);
    navigation.navigate('Verification', { email, purpose });
  };
}
