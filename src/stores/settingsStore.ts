import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import type { NoticeStore } from './noticeStore';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  { database }: Services,
  { notices }: { notices: NoticeStore },
): SettingsStore {
  const storedSettings = createStoredValue<Partial<Settings>>(database, 'settings');

  return createStore<SettingsState>((set, get) => ({
    settings: { ...DEFAULT_SETTINGS, ...storedSettings.read() },
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      notices.getState().attemptSave(() => storedSettings.write(settings));
      set({ settings });
    },
  }));
}
