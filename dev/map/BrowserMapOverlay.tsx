import { use, useEffect } from 'react';
import type { MapOverlayProps } from '../../src/interfaces/MapRenderer';
import { StyleComposerContext } from './StyleComposer';

export function BrowserMapOverlay(props: MapOverlayProps): null {
  const composer = use(StyleComposerContext);
  useEffect(() => composer?.setOverlay(props), [composer, props]);
  useEffect(() => () => composer?.removeOverlay(props.id), [composer, props.id]);
  return null;
}
