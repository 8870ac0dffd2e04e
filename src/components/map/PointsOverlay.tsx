import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { PinsOverlay } from './PinsOverlay';

/** The user's saved points. */
export function PointsOverlay({ onPointPress }: { onPointPress?(id: string): void }): ReactElement {
  const points = useAppStore('points', state => state.points);
  return <PinsOverlay points={points} onPointPress={onPointPress} />;
}
