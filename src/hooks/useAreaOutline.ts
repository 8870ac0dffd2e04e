import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Area } from '../domain/area';
import { findOutlineProblem, type OutlineProblem } from '../domain/areaOutline';
import { type AreaEditorState, createAreaEditorStore } from '../stores/areaEditorStore';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

export interface AreaOutlineEditor extends Omit<AreaEditorState, 'history' | 'isRestored'> {
  problem: OutlineProblem | null;
  hasChanges: boolean;
}

export function useAreaOutline(savedArea: Area | undefined): AreaOutlineEditor {
  const { t } = useTranslation();
  const services = useServices();
  const { notices } = useStores();
  const [store] = useState(() => createAreaEditorStore(services, { notices }, savedArea));
  const { history, isRestored, ...editor } = useStore(store);
  const { rings } = editor.outline;
  const problem = useMemo(
    () => findOutlineProblem(rings, savedArea?.rings ?? []),
    [rings, savedArea],
  );

  useEffect(() => {
    if (isRestored) {
      notices.getState().showNotice(t('areas.editor.draftRestored'));
    }
  }, [isRestored, notices, t]);

  return { ...editor, problem, hasChanges: history.length > 0 };
}
