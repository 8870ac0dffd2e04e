import { DEFAULT_SETTINGS, type BaseLayer } from '../domain/settings';
import { useAppStore } from './useAppStore';

/** The chosen layer, or a free one while topo is locked. */
export function useVisibleBaseLayer(): BaseLayer {
  const baseLayer = useAppStore('settings', state => state.settings.baseLayer);
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  return baseLayer === 'topo' && !isSubscriber ? DEFAULT_SETTINGS.baseLayer : baseLayer;
}
