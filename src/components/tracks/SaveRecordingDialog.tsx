import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { NameDialog } from '../common/NameDialog';

export function SaveRecordingDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { map, recording } = useStores();
  const trackName = useAppStore('recording', state => state.track?.name ?? '');

  function saveAndCloseCard(name: string): boolean {
    const isSaved = recording.getState().saveRecording(name);
    if (isSaved && map.getState().selection?.kind === 'recording') {
      map.getState().setSelection(null);
    }
    return isSaved;
  }

  return (
    <NameDialog
      title={t('tracks.saveTitle')}
      initialName={trackName}
      onSave={saveAndCloseCard}
      onClose={onClose}
    />
  );
}
