import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName } from '../interfaces/PermissionService';
import type { Services } from '../interfaces/Services';
import type { LocationStore, LocationUse } from './locationStore';
import type { PermissionStore } from './permissionStore';
import type { SettingsStore } from './settingsStore';
import { watchStore } from './watchStore';

type BackgroundPrompt =
  | 'askBackgroundLocation'
  | 'backgroundLocationDenied'
  | 'backgroundTrackingOff'
  | 'askNotifications'
  | 'notificationsDenied';

interface BackgroundPromptState {
  prompt: BackgroundPrompt | null;
  acceptPrompt(): Promise<void>;
  dismissPrompt(): void;
}

export type BackgroundPromptStore = StoreApi<BackgroundPromptState>;

interface Dependencies {
  location: LocationStore;
  permissions: PermissionStore;
  settings: SettingsStore;
}

/** Asks for what the running activities need with the screen off, or says what will stop without it. */
export function createBackgroundPromptStore(
  services: Services,
  { location, permissions, settings }: Dependencies,
): BackgroundPromptStore {
  // Each question and warning comes once a launch.
  const askedPermissions = new Set<PermissionName>();
  const warnedUses = new Set<LocationUse>();
  let hasWarnedOfNotifications = false;
  let isSystemPromptOpen = false;

  function selectPrompt(): BackgroundPrompt | null {
    const { statuses } = permissions.getState();
    const { isBackgroundAllowed, uses } = location.getState();
    if (statuses?.location !== 'granted' || uses.length === 0 || isSystemPromptOpen) {
      return null;
    }
    const canAsk = (name: PermissionName): boolean =>
      statuses[name] === 'undetermined' && !askedPermissions.has(name);

    if (!isBackgroundAllowed && uses.some(use => !warnedUses.has(use))) {
      if (!settings.getState().settings.backgroundTracking) {
        return 'backgroundTrackingOff';
      }
      return canAsk('backgroundLocation') ? 'askBackgroundLocation' : 'backgroundLocationDenied';
    }
    if (isBackgroundAllowed && statuses.notifications !== 'granted') {
      if (canAsk('notifications')) {
        return 'askNotifications';
      }
      return uses.includes('group') && !hasWarnedOfNotifications ? 'notificationsDenied' : null;
    }
    return null;
  }

  function updatePrompt(): void {
    if (location.getState().isBackgroundAllowed) {
      // A permission that is revoked later is a new reason to warn.
      warnedUses.clear();
    }
    store.setState({ prompt: selectPrompt() });
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    askedPermissions.add(name);
    isSystemPromptOpen = true;
    updatePrompt();
    await permissions.getState().requestPermission(name);
    isSystemPromptOpen = false;
    updatePrompt();
  }

  const store = createStore<BackgroundPromptState>((_, get) => ({
    prompt: null,
    async acceptPrompt() {
      const { prompt, dismissPrompt } = get();
      if (prompt === 'askBackgroundLocation') {
        await requestPermission('backgroundLocation');
      } else if (prompt === 'askNotifications') {
        await requestPermission('notifications');
      } else if (prompt === 'backgroundTrackingOff') {
        settings.getState().updateSettings({ backgroundTracking: true });
      } else {
        dismissPrompt();
        await services.permissions.openSystemSettings();
      }
    },
    dismissPrompt() {
      const { prompt } = get();
      if (prompt === 'askNotifications') {
        askedPermissions.add('notifications');
      } else if (prompt === 'notificationsDenied') {
        hasWarnedOfNotifications = true;
      } else {
        location.getState().uses.forEach(use => warnedUses.add(use));
      }
      updatePrompt();
    },
  }));

  // The location store subscribed to these two first, so `isBackgroundAllowed` is current.
  permissions.subscribe(updatePrompt);
  settings.subscribe(updatePrompt);
  watchStore(location, state => state.uses, updatePrompt);
  updatePrompt();
  return store;
}
