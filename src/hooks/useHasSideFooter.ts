import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsLandscapePhone } from './useIsShortLayout';

const SIDE_FOOTER_MIN_SCREEN_WIDTH = 600;

/** A landscape phone has no height for a screen's footer, so the footer stands beside the content. */
export function useHasSideFooter(): boolean {
  const { width } = useSafeAreaFrame();
  return useIsLandscapePhone() && width >= SIDE_FOOTER_MIN_SCREEN_WIDTH;
}
