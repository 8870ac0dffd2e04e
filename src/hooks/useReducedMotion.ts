import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The system answers asynchronously, so a card that mounts later starts from the last answer. */
const isReducedStore = createStore(() => false);

export function useReducedMotion(): boolean {
  useEffect(() => {
    const setIsReduced = (isReduced: boolean): void => isReducedStore.setState(isReduced);
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return useStore(isReducedStore);
}
