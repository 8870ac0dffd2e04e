import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { Banner } from '../common/Banner';

/** A paused recording and a gap in the line are easy to miss, so each stays on the map until handled. */
export function RecordingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { dismissGap, resumeRecording } = useStores().recording.getState();
  const hasLocationPermission = useHasLocationPermission();
  const isShortLayout = useIsShortLayout();
  const isPaused = useAppStore('recording', state => state.track?.state === 'paused');
  const hasUnseenGap = useAppStore('recording', state => state.hasUnseenGap);
  const isCardOpen = useAppStore('map', state => state.selection?.kind === 'recording');

  if (isPaused && !isCardOpen) {
    const action = hasLocationPermission
      ? { label: t('tracks.resume'), onPress: resumeRecording }
      : undefined;
    return (
      <Banner
        isFloating
        icon="pause-circle"
        title={t('tracks.paused')}
        message={isShortLayout ? undefined : t('tracks.pausedMessage')}
        action={action}
      />
    );
  }
  if (hasUnseenGap) {
    return (
      <Banner
        isFloating
        tone="neutral"
        icon="dots-horizontal"
        title={t('tracks.gapTitle')}
        message={t('tracks.gapMessage')}
        action={{ label: t('tracks.gapDismiss'), onPress: dismissGap }}
      />
    );
  }
  return null;
}
