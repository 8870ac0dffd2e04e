import { memo, useMemo, type ReactElement } from 'react';
import type { TrackVertex } from '../../domain/track';
import { splitIntoLegs } from '../../domain/trackLine';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createLineFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';

export const TrackLineOverlay = memo(function TrackLineOverlay({
  id,
  line,
}: {
  id: string;
  line: TrackVertex[];
}): ReactElement {
  const { mapColors: colors } = useTheme();
  const data = useMemo(
    () =>
      createFeatureCollection(
        splitIntoLegs(line).map(({ path, isGap }) => createLineFeature(path, { isGap })),
      ),
    [line],
  );
  const layers = useMemo(
    () => [
      ...createCasedLineLayers({
        id: `${id}-gap`,
        colors,
        color: colors.track,
        pattern: 'dotted',
        filter: ['==', ['get', 'isGap'], true],
      }),
      ...createCasedLineLayers({
        id: `${id}-walked`,
        colors,
        color: colors.track,
        filter: ['==', ['get', 'isGap'], false],
      }),
    ],
    [colors, id],
  );
  return <MapOverlay id={id} data={data} layers={layers} />;
});
