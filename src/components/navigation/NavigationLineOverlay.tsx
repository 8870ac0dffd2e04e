import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo, type ReactElement } from 'react';
import { splitIntoChunks, splitPathAt } from '../../domain/guidance/lineChunks';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { createFeatureCollection, createLineFeature } from '../../utils/geoJson';
import { findVertexIndex, getVertex } from '../../utils/measuredPath';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';
import { createRouteLineLayers } from '../routes/routeLayers';

function createLayers(
  id: string,
  colors: MapColors,
  walkedFilter: ExpressionSpecification,
  remainingFilter: ExpressionSpecification,
): OverlayLayer[] {
  return [
    ...createCasedLineLayers({
      id: `${id}-walked`,
      colors,
      color: colors.walkedRoute,
      widthPx: 2.5,
      filter: walkedFilter,
    }),
    ...createRouteLineLayers(id, colors, remainingFilter),
  ];
}

/**
 * The whole line is serialized once, in chunks that a filter draws as walked or remaining.
 * A fix serializes only the chunk that the user is on.
 */
export function NavigationLineOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const plan = useAppStore('navigation', state => state.session?.plan);
  const alongM = useAppStore('navigation', state => state.session?.progress.alongM ?? 0);

  const chunks = useMemo(() => (plan ? splitIntoChunks(plan) : []), [plan]);
  const chunkStarts = useMemo(() => chunks.map(({ path }) => getVertex(path, 0)), [chunks]);
  const currentIndex = findVertexIndex(chunkStarts, alongM);
  const currentChunk = chunks[currentIndex];

  const lineData = useMemo(
    () =>
      createFeatureCollection(
        chunks.map(({ path, isConnector }, index) =>
          createLineFeature(path, { index, isDashed: isConnector }),
        ),
      ),
    [chunks],
  );
  const lineLayers = useMemo(
    () =>
      createLayers(
        'navigation-line',
        colors,
        ['<', ['get', 'index'], currentIndex],
        ['>', ['get', 'index'], currentIndex],
      ),
    [colors, currentIndex],
  );
  const chunkData = useMemo(() => {
    if (!currentChunk) {
      return createFeatureCollection([]);
    }
    const { walked, remaining } = splitPathAt(currentChunk.path, alongM);
    return createFeatureCollection([
      createLineFeature(walked, { isWalked: true }),
      createLineFeature(remaining, { isWalked: false, isDashed: currentChunk.isConnector }),
    ]);
  }, [alongM, currentChunk]);
  const chunkLayers = useMemo(
    () =>
      createLayers(
        'navigation-chunk',
        colors,
        ['==', ['get', 'isWalked'], true],
        ['==', ['get', 'isWalked'], false],
      ),
    [colors],
  );

  return (
    <>
      <MapOverlay id="navigation-line" data={lineData} layers={lineLayers} />
      <MapOverlay id="navigation-chunk" data={chunkData} layers={chunkLayers} />
    </>
  );
}
