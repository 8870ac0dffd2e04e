import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Area } from '../domain/area';
import { type AreaOutline, createOutline, type VertexAddress } from '../domain/areaOutline';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import type { NoticeStore } from './noticeStore';

interface UnsavedArea {
  /** Null for a new area. */
  areaId: string | null;
  outline: AreaOutline;
}

export interface AreaEditorState {
  outline: AreaOutline;
  /** Oldest first. */
  history: AreaOutline[];
  /** Whether the editor opened on edits that a kill had interrupted. */
  isRestored: boolean;
  applyEdit(edit: (outline: AreaOutline) => AreaOutline): void;
  selectVertex(selection: VertexAddress): void;
  undoEdit(): void;
  /** Call it after saving or discarding. It deletes the stored edits. */
  closeDraft(): void;
}

/** One for each opening of the editor. Each edit is stored, since walking a boundary takes hours. */
export function createAreaEditorStore(
  { database }: Services,
  { notices }: { notices: NoticeStore },
  savedArea: Area | undefined,
): StoreApi<AreaEditorState> {
  const { attemptSave } = notices.getState();
  const areaId = savedArea?.id ?? null;
  const storedDraft = createStoredValue<UnsavedArea>(database, 'areaDraft');
  const stored = storedDraft.read();
  const restored = stored?.areaId === areaId ? stored : null;
  const savedOutline = createOutline(savedArea?.rings);

  const store = createStore<AreaEditorState>((set, get) => ({
    outline: restored?.outline ?? savedOutline,
    history: restored ? [savedOutline] : [],
    isRestored: restored !== null,
    applyEdit(edit) {
      const { outline, history } = get();
      setOutline(edit(outline), [...history, outline]);
    },
    selectVertex: selection => set({ outline: { ...get().outline, selection } }),
    undoEdit() {
      const { outline, history } = get();
      setOutline(history.at(-1) ?? outline, history.slice(0, -1));
    },
    closeDraft: () => void attemptSave(storedDraft.remove),
  }));

  function setOutline(outline: AreaOutline, history: AreaOutline[]): void {
    attemptSave(() =>
      history.length > 0 ? storedDraft.write({ areaId, outline }) : storedDraft.remove(),
    );
    store.setState({ outline, history });
  }

  return store;
}
