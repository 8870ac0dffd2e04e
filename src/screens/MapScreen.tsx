import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainMap } from '../components/map/MainMap';
import { useIsWideLayout } from '../hooks/useIsWideLayout';

/** Empty in the wide layout, where `SplitLayout` holds the map. */
export function MapScreen(): ReactElement | null {
  const insets = useSafeAreaInsets();
  return useIsWideLayout() ? null : <MainMap insets={{ ...insets, bottom: 0 }} />;
}
