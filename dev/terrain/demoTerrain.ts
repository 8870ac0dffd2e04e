import type { Feature, LineString, Point } from 'geojson';
import { createLandform, type Landform } from './landform';
import { findPeaks, traceStreams, traceTrails } from './terrainFeatures';

interface DemoTerrain {
  landform: Landform;
  streams: Feature<LineString>[];
  trails: Feature<LineString>[];
  peaks: Feature<Point>[];
}

let terrain: DemoTerrain | undefined;

/** Generates the terrain at the first call. */
export function getDemoTerrain(): DemoTerrain {
  if (!terrain) {
    const landform = createLandform();
    terrain = {
      landform,
      streams: traceStreams(landform),
      trails: traceTrails(landform),
      peaks: findPeaks(landform),
    };
  }
  return terrain;
}
