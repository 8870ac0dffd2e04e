import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppStore } from '../../hooks/useAppStore';

/** Android Back closes the selection's card before it leaves the map. */
export function CloseCardOnBack(): null {
  const isFocused = useIsFocused();
  const hasSelection = useAppStore('map', state => state.selection !== null);
  const setSelection = useAppStore('map', state => state.setSelection);
  const closeCard = useCallback(() => setSelection(null), [setSelection]);
  useAndroidBack(isFocused && hasSelection ? closeCard : undefined);
  return null;
}
