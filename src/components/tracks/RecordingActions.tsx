import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Track } from '../../domain/track';
import { useStores } from '../../hooks/useAppStore';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useRecordingBacktrack } from '../../hooks/useRecordingBacktrack';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import { Button } from '../common/Button';
import { DeleteDialog } from '../common/DeleteDialog';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

interface Action {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** Two rows of buttons, or one row in a short layout. */
export function RecordingActions({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { map, recording } = useStores();
  const { discardRecording, pauseRecording, resumeRecording } = recording.getState();
  const canNavigate = useHasLocationPermission();
  const isShortLayout = useIsShortLayout();
  const backtrack = useRecordingBacktrack();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function discardAndCloseCard(): void {
    discardRecording();
    setIsDiscarding(false);
    if (!recording.getState().track) {
      map.getState().setSelection(null);
    }
  }

  const isPaused = track.state === 'paused';
  const pauseAction: Action = isPaused
    ? {
        icon: 'play',
        label: t('tracks.resume'),
        isDisabled: !canNavigate,
        onPress: resumeRecording,
      }
    : { icon: 'pause', label: t('tracks.pause'), onPress: pauseRecording };
  const stopAction: Action = {
    icon: 'stop',
    label: t('tracks.stopAndSave'),
    onPress: () => map.getState().setModalName('saveRecording'),
  };

  return (
    <>
      {!isShortLayout && (
        <Row isWrapping>
          <Button isFlexible variant={isPaused ? 'primary' : 'outlined'} {...pauseAction} />
          <Button isFlexible variant="outlined" {...stopAction} />
        </Row>
      )}
      <Row gap={isShortLayout ? 'xs' : 'sm'}>
        <Button
          isFlexible
          variant={isPaused ? 'outlined' : 'primary'}
          icon={isShortLayout ? undefined : 'arrow-u-left-top'}
          label={t('tracks.backtrack')}
          isDisabled={!canNavigate || track.sampleCount === 0}
          onPress={backtrack}
        />
        {isShortLayout && (
          <>
            <View style={isPaused && styles.resumeFill}>
              <IconButton
                isOutlined={!isPaused}
                color={isPaused ? 'onPrimary' : undefined}
                {...pauseAction}
              />
            </View>
            <IconButton isOutlined {...stopAction} />
          </>
        )}
        <IconButton
          isOutlined
          icon="trash-can-outline"
          label={t('tracks.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      </Row>
      {isDiscarding && (
        <DeleteDialog
          name={track.name}
          message={t('tracks.deleteMessage')}
          onClose={() => setIsDiscarding(false)}
          onDelete={discardAndCloseCard}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  resumeFill: { borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
