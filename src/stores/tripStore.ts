import { createStore, type StoreApi } from 'zustand/vanilla';
import { getOfflineLimitMs } from '../domain/entitlement';
import { getCurrentTrip, NO_TRIP, type Trip } from '../domain/trip/trip';
import { i18n } from '../i18n/i18n';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import { formatDayAndTime, HOUR_MS } from '../utils/formatTime';
import type { EntitlementStore } from './entitlementStore';
import type { NoticeStore } from './noticeStore';
import { watchStore } from './watchStore';

const REMINDER_ID = 'subscription-renewal';
/** Gives the store time to record the renewal. */
const REMINDER_DELAY_MS = HOUR_MS;

export interface TripState {
  /** It may be over: read it through `getCurrentTrip`. */
  trip: Trip;
  updateTrip(changes: Partial<Trip>): void;
  /** Schedules a notification that asks the hunter to find a signal after the renewal. */
  scheduleRenewalReminder(): Promise<void>;
}

export type TripStore = StoreApi<TripState>;

export function createTripStore(
  { clock, crashReporter, database, notifications }: Services,
  { entitlement, notices }: { entitlement: EntitlementStore; notices: NoticeStore },
): TripStore {
  const { attemptSave } = notices.getState();
  const storedTrip = createStoredValue<Trip>(database, 'trip');

  const store = createStore<TripState>((set, get) => ({
    trip: storedTrip.read() ?? NO_TRIP,
    updateTrip(changes) {
      const trip = { ...getCurrentTrip(get().trip, clock.getTimeMs()), ...changes };
      attemptSave(() => storedTrip.write(trip));
      set({ trip });
    },
    async scheduleRenewalReminder() {
      const current = entitlement.getState().entitlement;
      if (current.expiresAt === null) {
        return;
      }
      const timeMs = current.expiresAt + REMINDER_DELAY_MS;
      const lockTime = formatDayAndTime(getOfflineLimitMs(current));
      await notifications.scheduleNotification(
        {
          id: REMINDER_ID,
          title: i18n.t('trip.reminder.title'),
          body: i18n.t('trip.reminder.body', { lockTime }),
          priority: 'silent',
        },
        timeMs,
      );
      get().updateTrip({ reminderTimeMs: timeMs });
    },
  }));

  function cancelRenewalReminder(): void {
    notifications.cancelNotification(REMINDER_ID).catch(crashReporter.reportError);
    const { trip, updateTrip } = store.getState();
    if (trip.reminderTimeMs !== undefined) {
      updateTrip({ reminderTimeMs: undefined });
    }
  }

  watchStore(entitlement, state => state.entitlement.expiresAt, cancelRenewalReminder);
  return store;
}
