import { useIsShortLayout } from './useIsShortLayout';
import { useIsWideLayout } from './useIsWideLayout';

/** True in a wide layout that is not a phone in landscape. */
export function useIsTabletLayout(): boolean {
  const isShortLayout = useIsShortLayout();
  return useIsWideLayout() && !isShortLayout;
}
