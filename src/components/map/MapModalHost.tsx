import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { SaveRecordingDialog } from '../tracks/SaveRecordingDialog';
import { LayerSheet } from './LayerSheet';
import { ToolsSheet } from './ToolsSheet';

const MODALS = { layers: LayerSheet, saveRecording: SaveRecordingDialog, tools: ToolsSheet };

/** Stands outside the main map, which remounts when a rotation enters or leaves the wide layout. */
export function MapModalHost(): ReactElement | null {
  const modalName = useAppStore('map', state => state.modalName);
  const setModalName = useAppStore('map', state => state.setModalName);
  if (!modalName) {
    return null;
  }
  const OpenModal = MODALS[modalName];
  return <OpenModal onClose={() => setModalName(null)} />;
}
