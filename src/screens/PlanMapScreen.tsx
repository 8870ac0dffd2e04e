import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { PlanMap } from '../components/plans/PlanMap';
import { useAppStore } from '../hooks/useAppStore';

/** Draws the preview that the Plan screen below it has loaded. */
export function PlanMapScreen(): ReactElement | null {
  const navigation = useNavigation();
  const preview = useAppStore('planPreview', state => state.preview);
  const isLoaded = preview?.status === 'loaded';
  // The Plan screen shows a deletion, or the download of a new version.
  useEffect(() => {
    if (!isLoaded && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isLoaded, navigation]);
  return isLoaded ? <PlanMap preview={preview} /> : null;
}
