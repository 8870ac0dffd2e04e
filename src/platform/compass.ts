import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';
import type { CompassService } from '../interfaces/CompassService';

export const compass: CompassService = {
  watchHeading(listener) {
    const subscription = watchHeadingAsync(({ magHeading }) => {
      // The library measures along the portrait axis and does not say which way a landscape screen is turned.
      const { width, height } = Dimensions.get('screen');
      listener(magHeading >= 0 && height > width ? magHeading : null);
    }).catch(() => listener(null));
    return () => void subscription.then(started => started?.remove());
  },
};
