import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchFixes } from '../stores/locationStore';
import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { useStores } from './useAppStore';

const MIN_MOVEMENT_M = 10;

/** The user's position for a list's distances. It changes only on a focused screen, in steps of 10 m. */
export function useListOrigin(): Coordinate | null {
  const { location } = useStores();
  const [origin, setOrigin] = useState<Coordinate | null>(location.getState().fix);
  useFocusEffect(
    useCallback(() => {
      setOrigin(location.getState().fix);
      return watchFixes(location, fix =>
        setOrigin(previous =>
          previous && getDistanceM(previous, fix) < MIN_MOVEMENT_M ? previous : fix,
        ),
      );
    }, [location]),
  );
  return origin;
}
