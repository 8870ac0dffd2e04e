import type { CoordinateFormat } from '../utils/formatCoordinates';
import type { UnitSystem } from '../utils/formatDistance';
import type { ShootingLightOffsets } from './daylight';

export const BASE_LAYERS = ['topo', 'satellite', 'hybrid', 'road'] as const;
export type BaseLayer = (typeof BASE_LAYERS)[number];

export interface Settings {
  units: UnitSystem;
  coordFormat: CoordinateFormat;
  backgroundTracking: boolean;
  keepAwake: boolean;
  /** The battery saver: fewer fixes, no keep-awake and no compass. */
  powerSavingMode: boolean;
  baseLayer: BaseLayer;
  theme: 'system' | 'light' | 'dark';
  /** The red theme. It is apart from `theme`, so that turning it off restores that choice. */
  nightMode: boolean;
  northReference: 'true' | 'magnetic';
  showRangeRings: boolean;
  shootingLightOffsets: ShootingLightOffsets;
  hasSeenIntroduction: boolean;
  hasSeenBatteryWarning: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'imperial',
  coordFormat: 'decimal',
  backgroundTracking: true,
  keepAwake: false,
  powerSavingMode: false,
  baseLayer: 'hybrid',
  theme: 'system',
  nightMode: false,
  northReference: 'true',
  showRangeRings: false,
  shootingLightOffsets: { beforeSunriseMin: 0, afterSunsetMin: 0 },
  hasSeenIntroduction: false,
  hasSeenBatteryWarning: false,
};
