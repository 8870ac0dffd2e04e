import { useMemo, type ReactElement } from 'react';
import { MAX_RECORDED_ACCURACY_M } from '../../domain/fix';
import type { TrackVertex } from '../../domain/track';
import { useAppStore } from '../../hooks/useAppStore';
import { TrackLineOverlay } from './TrackLineOverlay';

export function RecordingOverlay(): ReactElement {
  const { body, tail } = useAppStore('recording', state => state.line);
  const isRecording = useAppStore('recording', state => state.track?.state === 'recording');
  const fix = useAppStore('location', state => (isRecording ? state.fix : null));
  // The drift filter confirms the line in steps; until then it runs straight to the position marker.
  const tailToPosition = useMemo<TrackVertex[]>(
    () =>
      fix && (fix.accuracyM ?? 0) <= MAX_RECORDED_ACCURACY_M
        ? [...tail, { ...fix, link: 'walked' }]
        : tail,
    [fix, tail],
  );
  return (
    <>
      <TrackLineOverlay id="recording-body" line={body} />
      <TrackLineOverlay id="recording-tail" line={tailToPosition} />
    </>
  );
}
