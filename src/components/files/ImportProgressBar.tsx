import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { ProgressBar } from '../common/ProgressBar';

/** A component of its own, so that progress renders nothing else. */
export function ImportProgressBar({ label }: { label: string }): ReactElement {
  return (
    <ProgressBar label={label} progress={useAppStore('fileImport', state => state.progress)} />
  );
}
