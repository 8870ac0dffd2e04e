import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useContext } from 'react';
import { Keyboard } from 'react-native';
import { useIsLandscapePhone } from './useIsShortLayout';
import { useIsWideLayout } from './useIsWideLayout';

/** On a tablet these lists stay open beside the map while it shows one of their rows. */
const LIST_ROUTE_NAMES = ['Tabs', 'Search', 'Charts'];

/** Returns a function that brings the main map into view. */
export function useOpenMap(): () => void {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const isWideLayout = useIsWideLayout();
  // Beside a list, a landscape phone's card would leave only a strip of map.
  const isLandscapePhone = useIsLandscapePhone();
  return () => {
    if (!isWideLayout || isLandscapePhone) {
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
      return;
    }
    const routes = container?.getRootState()?.routes ?? [];
    const firstClosedIndex = routes.findIndex(({ name }) => !LIST_ROUTE_NAMES.includes(name));
    if (firstClosedIndex === -1) {
      Keyboard.dismiss();
    } else {
      navigation.dispatch(StackActions.pop(routes.length - firstClosedIndex));
    }
  };
}
