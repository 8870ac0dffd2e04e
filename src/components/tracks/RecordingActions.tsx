import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Track } from '../../domain/track';
import { useStores } from '../../hooks/useAppStore';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useRecordingBacktrack } from '../../hooks/useRecordingBacktrack';
import { Button } from '../common/Button';
import { DeleteDialog } from '../common/DeleteDialog';
import { IconButton } from '../common/IconButton';
import { NameDialog } from '../common/NameDialog';
import { Row } from '../common/Stack';

export function RecordingActions({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { map, recording } = useStores();
  const { discardRecording, pauseRecording, resumeRecording, saveRecording } = recording.getState();
  const canNavigate = useHasLocationPermission();
  const backtrack = useRecordingBacktrack();
  const [openDialog, setOpenDialog] = useState<'save' | 'discard' | null>(null);

  function closeCardIfFinished(): void {
    setOpenDialog(null);
    if (!recording.getState().track) {
      map.getState().setSelection(null);
    }
  }

  return (
    <>
      <Row style={styles.buttons}>
        {track.state === 'paused' ? (
          <Button
            isFlexible
            icon="play"
            label={t('tracks.resume')}
            isDisabled={!canNavigate}
            onPress={resumeRecording}
          />
        ) : (
          <Button
            isFlexible
            variant="outlined"
            icon="pause"
            label={t('tracks.pause')}
            onPress={pauseRecording}
          />
        )}
        <Button
          isFlexible
          variant="outlined"
          icon="stop"
          label={t('tracks.stopAndSave')}
          onPress={() => setOpenDialog('save')}
        />
      </Row>
      <Row>
        <Button
          isFlexible
          variant={track.state === 'paused' ? 'outlined' : 'primary'}
          icon="arrow-u-left-top"
          label={t('tracks.backtrack')}
          isDisabled={!canNavigate || track.sampleCount === 0}
          onPress={backtrack}
        />
        <IconButton
          isOutlined
          icon="trash-can-outline"
          label={t('tracks.discard')}
          onPress={() => setOpenDialog('discard')}
        />
      </Row>
      {openDialog === 'save' && (
        <NameDialog
          title={t('tracks.saveTitle')}
          initialName={track.name}
          onSave={saveRecording}
          onClose={closeCardIfFinished}
        />
      )}
      {openDialog === 'discard' && (
        <DeleteDialog
          name={track.name}
          message={t('tracks.deleteMessage')}
          onClose={() => setOpenDialog(null)}
          onDelete={() => {
            discardRecording();
            closeCardIfFinished();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexWrap: 'wrap' } });
