import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { PointCard } from '../points/PointCard';

/** The map's one bottom card. */
export function MainMapCard(): ReactElement | null {
  const selection = useAppStore('map', state => state.selection);
  switch (selection?.kind) {
    case 'point':
      return <PointCard key={selection.id} pointId={selection.id} />;
    case undefined:
      return null;
  }
}
