import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

type PanelName = 'Charts' | 'Search' | 'SunAndMoon' | 'TripCheck';

/**
 * For the main map's controls. In the wide layout they stay usable beside an open screen, which the
 * returned function replaces, so that one Back leads to the tabs.
 */
export function useOpenPanel(): (name: PanelName) => void {
  const container = useContext(NavigationContainerRefContext);
  return name => {
    const routes = container?.getRootState()?.routes ?? [];
    if (routes.length > 1 && routes.at(-1)?.name !== name) {
      container?.dispatch(StackActions.popToTop());
    }
    container?.navigate(name);
  };
}
