import { useWindowDimensions } from 'react-native';

const MAX_SHORT_LAYOUT_HEIGHT = 700;
const MAX_LANDSCAPE_PHONE_HEIGHT = 480;

/** True on a small phone and on any phone in landscape. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_LAYOUT_HEIGHT;
}

export function useIsLandscapePhone(): boolean {
  return useWindowDimensions().height <= MAX_LANDSCAPE_PHONE_HEIGHT;
}
