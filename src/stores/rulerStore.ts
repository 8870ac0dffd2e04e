import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinate } from '../utils/geodesy';
import type { MapStore } from './mapStore';
import { watchStore } from './watchStore';

export interface RulerState {
  vertices: Coordinate[];
  appendVertex(coordinate: Coordinate): void;
  undoVertex(): void;
  clearVertices(): void;
}

export type RulerStore = StoreApi<RulerState>;

/** The ruler is open while it is the map's selection. */
export function createRulerStore({ map }: { map: MapStore }): RulerStore {
  const store = createStore<RulerState>((set, get) => ({
    vertices: [],
    appendVertex({ lat, lon }) {
      set({ vertices: [...get().vertices, { lat, lon }] });
    },
    undoVertex() {
      set({ vertices: get().vertices.slice(0, -1) });
    },
    clearVertices() {
      set({ vertices: [] });
    },
  }));
  watchStore(map, state => state.selection?.kind === 'ruler', store.getState().clearVertices);
  return store;
}
