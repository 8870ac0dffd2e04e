import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../i18n/i18n';
import type { Unsubscribe } from '../interfaces/Clock';
import type { Services } from '../interfaces/Services';

const NOTICE_DURATION_MS = 6000;
const SAVE_RETRY_DELAY_MS = 10_000;

export interface NoticeState {
  text: string | null;
  showNotice(text: string): void;
  dismissNotice(): void;
  /** Runs a database write. On failure, tells the user and returns false. */
  attemptSave(save: () => void): boolean;
  /** Like `attemptSave`, and repeats a failed `save` until it succeeds. `save` must write the current state. */
  saveWithRetry(save: () => void): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore({ clock, crashReporter }: Services): NoticeStore {
  let cancelDismissal: Unsubscribe | undefined;
  const scheduledSaves = new Set<() => void>();

  function scheduleRetry(save: () => void): void {
    scheduledSaves.add(save);
    clock.startTimeout(() => {
      try {
        save();
        scheduledSaves.delete(save);
      } catch {
        scheduleRetry(save);
      }
    }, SAVE_RETRY_DELAY_MS);
  }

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
    saveWithRetry(save) {
      if (!get().attemptSave(save) && !scheduledSaves.has(save)) {
        scheduleRetry(save);
      }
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
