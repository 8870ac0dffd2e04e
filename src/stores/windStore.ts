import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WindDirection } from '../domain/point';
import { WIND_EXPIRY_MS, type Wind } from '../domain/wind';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import { MINUTE_MS } from '../utils/formatTime';
import type { NoticeStore } from './noticeStore';

export interface WindState {
  wind: Wind | null;
  setWindDirection(direction: WindDirection | null): void;
}

export type WindStore = StoreApi<WindState>;

export function createWindStore(
  { clock, database }: Services,
  { notices }: { notices: NoticeStore },
): WindStore {
  const storedWind = createStoredValue<Wind | null>(database, 'wind');
  const store = createStore<WindState>(set => ({
    wind: storedWind.read(),
    setWindDirection(direction) {
      const wind = direction && { direction, enteredAt: clock.getTimeMs() };
      notices.getState().attemptSave(() => storedWind.write(wind));
      set({ wind });
    },
  }));

  function dropExpiredWind(): void {
    const { wind } = store.getState();
    if (wind && clock.getTimeMs() - wind.enteredAt > WIND_EXPIRY_MS) {
      store.setState({ wind: null });
    }
  }

  dropExpiredWind();
  clock.startInterval(dropExpiredWind, MINUTE_MS);
  return store;
}
