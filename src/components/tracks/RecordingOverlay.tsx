import { useMemo, type ReactElement } from 'react';
import { isRecordable } from '../../domain/fix';
import type { TrackVertex } from '../../domain/track';
import { useAppStore } from '../../hooks/useAppStore';
import { TrackLineOverlay } from './TrackLineOverlay';

export function RecordingOverlay(): ReactElement {
  const { body, tail } = useAppStore('recording', state => state.line);
  const isRecording = useAppStore('recording', state => state.track?.state === 'recording');
  const fix = useAppStore('location', state => (isRecording ? state.fix : null));
  // The drift filter confirms the line in steps; until then it runs straight to the position marker.
  const tailToPosition = useMemo<TrackVertex[]>(
    () => (fix && isRecordable(fix) ? [...tail, { ...fix, link: 'walked' }] : tail),
    [fix, tail],
  );
  return (
    <>
      <TrackLineOverlay id="recording-body" line={body} />
      <TrackLineOverlay id="recording-tail" line={tailToPosition} />
    </>
  );
}
