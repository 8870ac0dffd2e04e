import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Area, type AreaDraft, measureRings } from '../domain/area';
import type { Services } from '../interfaces/Services';
import { deleteArea, listAreas, saveArea } from '../offline/areaRepository';
import type { NoticeStore } from './noticeStore';

export interface AreaState {
  areas: Area[];
  /** Updates the area with `id`, or adds one. Returns null when the write failed. */
  saveArea(draft: AreaDraft, id: string): Area | null;
  deleteArea(id: string): void;
  reloadAreas(): void;
}

export type AreaStore = StoreApi<AreaState>;

export function createAreaStore(
  { clock, database }: Services,
  { notices }: { notices: NoticeStore },
): AreaStore {
  const { attemptSave } = notices.getState();

  return createStore<AreaState>((set, get) => ({
    areas: listAreas(database),
    saveArea(draft, id) {
      const updatedAt = clock.getTimeMs();
      const createdAt = get().areas.find(other => other.id === id)?.createdAt ?? updatedAt;
      const area = { ...draft, ...measureRings(draft.rings), id, createdAt, updatedAt };
      const isSaved = attemptSave(() => saveArea(database, area));
      get().reloadAreas();
      return isSaved ? area : null;
    },
    deleteArea(id) {
      attemptSave(() => deleteArea(database, id));
      get().reloadAreas();
    },
    reloadAreas() {
      set({ areas: listAreas(database) });
    },
  }));
}
