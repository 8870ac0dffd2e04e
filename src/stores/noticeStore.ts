import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../i18n/i18n';
import type { Unsubscribe } from '../interfaces/Clock';
import type { Services } from '../interfaces/Services';

const NOTICE_DURATION_MS = 6000;

export interface NoticeState {
  text: string | null;
  showNotice(text: string): void;
  dismissNotice(): void;
  /** Runs a database write. On failure, tells the user and returns false. */
  attemptSave(save: () => void): boolean;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore({ clock, crashReporter }: Services): NoticeStore {
  let cancelDismissal: Unsubscribe | undefined;

  return createStore<NoticeState>((set, get) => ({
    text: null,
    showNotice(text) {
      cancelDismissal?.();
      cancelDismissal = clock.startTimeout(get().dismissNotice, NOTICE_DURATION_MS);
      set({ text });
    },
    dismissNotice() {
      set({ text: null });
    },
    attemptSave(save) {
      try {
        save();
        return true;
      } catch (error) {
        // A full disk fails at each fix; one report a notice is enough.
        if (get().text !== i18n.t('common.saveFailed')) {
          crashReporter.reportError(error);
        }
        get().showNotice(i18n.t('common.saveFailed'));
        return false;
      }
    },
  }));
}
