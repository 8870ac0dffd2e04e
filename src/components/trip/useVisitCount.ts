import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStore, useStores } from '../../hooks/useAppStore';

/** Counts the returns to the screen, from another screen or another app, and refreshes the stores at each. */
export function useVisitCount(): { visitCount: number; checkAgain(): void } {
  const { entitlement, permissions } = useStores();
  const isForeground = useAppStore('device', state => state.isForeground);
  const [visitCount, setVisitCount] = useState(0);
  const checkAgain = useCallback(() => {
    void entitlement.getState().refreshEntitlement();
    void permissions.getState().refreshStatuses();
    setVisitCount(count => count + 1);
  }, [entitlement, permissions]);
  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        checkAgain();
      }
    }, [checkAgain, isForeground]),
  );
  return { visitCount, checkAgain };
}
