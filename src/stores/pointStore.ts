import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Point, PointDraft } from '../domain/point';
import type { Services } from '../interfaces/Services';
import { deletePoint, listPoints, savePoint } from '../offline/pointRepository';
import type { NoticeStore } from './noticeStore';

export interface PointState {
  points: Point[];
  /** Updates the point with `id`, or adds one. Returns null when the write failed. */
  savePoint(draft: PointDraft, id?: string): Point | null;
  deletePoint(id: string): void;
  reloadPoints(): void;
}

export type PointStore = StoreApi<PointState>;

export function createPointStore(
  { clock, database, generateId }: Services,
  { notices }: { notices: NoticeStore },
): PointStore {
  const { attemptSave } = notices.getState();

  return createStore<PointState>((set, get) => ({
    points: listPoints(database),
    savePoint(draft, id = generateId()) {
      const { points } = get();
      const updatedAt = clock.getTimeMs();
      const createdAt = points.find(other => other.id === id)?.createdAt ?? updatedAt;
      const point = { ...draft, id, createdAt, updatedAt };
      if (!attemptSave(() => savePoint(database, point))) {
        return null;
      }
      set({ points: [...points.filter(other => other.id !== id), point] });
      return point;
    },
    deletePoint(id) {
      if (attemptSave(() => deletePoint(database, id))) {
        set({ points: get().points.filter(point => point.id !== id) });
      }
    },
    reloadPoints() {
      set({ points: listPoints(database) });
    },
  }));
}
