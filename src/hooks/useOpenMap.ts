import { useNavigation } from '@react-navigation/native';
import { useIsWideLayout } from './useIsWideLayout';

/** Returns a function that brings the main map into view. In the wide layout it is beside every tab. */
export function useOpenMap(): () => void {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  return () =>
    navigation.navigate('Tabs', isWideLayout ? undefined : { screen: 'Map' }, { pop: true });
}
