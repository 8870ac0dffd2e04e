import { createContext } from 'react';
import type { MapCamera } from '../../domain/mapCamera';
import type { BaseLayer } from '../../domain/settings';

/** What a scale bar measures and credits. */
export interface ScaleSubject {
  camera: MapCamera;
  baseLayer: BaseLayer;
}

/** Lets a BaseMap report to the scale bar of the frame around it. */
export const ScaleSubjectContext = createContext<((subject: ScaleSubject) => void) | null>(null);
