import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';
import { useFocusedNotice } from './useFocusedNotice';

/** The notice that a map shows. The main map leaves it to a panel that is open beside it. */
export function useMapNotice(isMainMap: boolean): string | null {
  const text = useFocusedNotice();
  // The main map is inside the tab navigator in the narrow layout, and beside it in the wide one.
  const isMapTab = useNavigationState(({ index, routes }) => {
    const route = routes[index];
    const name = route?.name === 'Tabs' ? getFocusedRouteNameFromRoute(route) : route?.name;
    return (name ?? 'Map') === 'Map';
  });
  return isMapTab || !isMainMap ? text : null;
}
