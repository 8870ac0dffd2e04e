import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../domain/track';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useSavedTracks } from '../../hooks/useSavedTracks';
import { useStartRecording } from '../../hooks/useStartRecording';
import { formatDate, formatDuration } from '../../utils/formatTime';
import { CardList } from '../common/CardList';
import { DeleteDialog } from '../common/DeleteDialog';
import { EmptyState } from '../common/EmptyState';
import { NameDialog } from '../common/NameDialog';
import { PathCard } from '../routes/PathCard';
import { TrackGuidanceButtons } from './TrackGuidanceButtons';

export function TrackList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const tracks = useSavedTracks();
  const { deleteTrack, renameTrack } = useStores().tracks.getState();
  const startRecording = useStartRecording();
  const hasLocationPermission = useHasLocationPermission();
  const isRecordingOpen = useAppStore('recording', state => state.track !== null);
  const [trackToRename, setTrackToRename] = useState<Track | null>(null);
  const [trackToDelete, setTrackToDelete] = useState<Track | null>(null);

  function formatDetails({ distanceM, durationMs, startedAt }: Track): (string | false)[] {
    return [
      formatDistance(distanceM),
      durationMs > 0 && formatDuration(durationMs),
      formatDate(startedAt),
    ];
  }

  if (tracks.length === 0) {
    const action = {
      label: t('tracks.record'),
      icon: 'record-circle-outline',
      onPress: startRecording,
    } as const;
    return (
      <EmptyState
        icon="shoe-print"
        title={t('tracks.emptyTitle')}
        message={t('tracks.emptyMessage')}
        action={
          hasLocationPermission && !isRecordingOpen
            ? action
            : {
                label: t('points.openMap'),
                icon: 'map-outline',
                onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
              }
        }
      />
    );
  }
  return (
    <>
      <CardList
        data={tracks}
        renderItem={({ item: track }) => (
          <PathCard
            key={track.id}
            kind="track"
            name={track.name}
            details={formatDetails(track)}
            previewPath={track.previewPath}
            onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
            onRenameRequest={() => setTrackToRename(track)}
            onDeleteRequest={() => setTrackToDelete(track)}
          >
            <TrackGuidanceButtons track={track} />
          </PathCard>
        )}
      />
      {trackToRename && (
        <NameDialog
          title={t('tracks.renameTitle')}
          initialName={trackToRename.name}
          onSave={name => renameTrack(trackToRename.id, name)}
          onClose={() => setTrackToRename(null)}
        />
      )}
      {trackToDelete && (
        <DeleteDialog
          name={trackToDelete.name}
          message={t('tracks.deleteMessage')}
          onDelete={() => deleteTrack(trackToDelete.id)}
          onClose={() => setTrackToDelete(null)}
        />
      )}
    </>
  );
}
