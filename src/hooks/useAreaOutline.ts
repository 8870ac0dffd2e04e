import { useMemo, useState } from 'react';
import type { AreaRing } from '../domain/area';
import {
  type AreaOutline,
  createOutline,
  findOutlineProblem,
  type OutlineProblem,
  type VertexAddress,
} from '../domain/areaOutline';

export interface AreaOutlineEditor {
  outline: AreaOutline;
  problem: OutlineProblem | null;
  hasChanges: boolean;
  applyEdit(edit: (outline: AreaOutline) => AreaOutline): void;
  selectVertex(selection: VertexAddress): void;
  undoEdit(): void;
}

export function useAreaOutline(savedRings: AreaRing[] | undefined): AreaOutlineEditor {
  const [{ outline, history }, setState] = useState({
    outline: createOutline(savedRings),
    history: [] as AreaOutline[],
  });
  const problem = useMemo(
    () => findOutlineProblem(outline.rings, savedRings ?? []),
    [outline.rings, savedRings],
  );
  return {
    outline,
    problem,
    hasChanges: history.length > 0,
    applyEdit: edit =>
      setState(state => ({
        outline: edit(state.outline),
        history: [...state.history, state.outline],
      })),
    selectVertex: selection =>
      setState(state => ({ ...state, outline: { ...state.outline, selection } })),
    undoEdit: () =>
      setState(state => ({
        outline: state.history.at(-1) ?? state.outline,
        history: state.history.slice(0, -1),
      })),
  };
}
