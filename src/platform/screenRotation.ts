import { requireNativeModule } from 'expo-modules-core';

interface ScreenRotationModule {
  getRotationDeg(): Promise<number | null>;
}

/** The clockwise angle from the device's natural top to the top of the screen; null with no window. */
export function getScreenRotationDeg(): Promise<number | null> {
  return requireNativeModule<ScreenRotationModule>('ScreenRotation').getRotationDeg();
}
