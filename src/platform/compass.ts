import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';
import type { CompassService } from '../interfaces/CompassService';
import { getScreenRotationDeg } from './screenRotation';

export const compass: CompassService = {
  watchHeading(listener) {
    let deviceHeadingDeg = -1;
    let isStopped = false;

    // The library measures along the device's natural top, however the screen is rotated.
    async function reportHeading(): Promise<void> {
      const rotationDeg = await getScreenRotationDeg();
      if (!isStopped) {
        const isKnown = deviceHeadingDeg >= 0 && rotationDeg !== null;
        listener(isKnown ? (deviceHeadingDeg + rotationDeg) % 360 : null);
      }
    }

    const sensorSubscription = watchHeadingAsync(({ magHeading }) => {
      deviceHeadingDeg = magHeading;
      void reportHeading();
    }).catch(() => listener(null));
    // The screen rotates after the device has, when the sensor may already be still.
    const screenSubscription = Dimensions.addEventListener('change', () => void reportHeading());

    return () => {
      isStopped = true;
      screenSubscription.remove();
      void sensorSubscription.then(started => started?.remove());
    };
  },
};
