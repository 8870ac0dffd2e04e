import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemCoordinates } from '../../domain/item';
import { FIELD_ZOOM } from '../../domain/mapCamera';
import type { EdgePadding, MapHandle } from '../../interfaces/MapRenderer';
import type { LoadedPreview } from '../../stores/buddies/planPreviewStore';
import { getBoundingBox, getBoxCenter, scaleBox } from '../../utils/boundingBox';
import { BaseMap } from '../map/BaseMap';
import { LayerControl } from '../map/LayerControl';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapScreenFrame } from '../map/MapScreenFrame';
import { PositionOverlay } from '../map/PositionOverlay';
import { AddPlanButton } from './AddPlanButton';
import { PlanOverlay } from './PlanOverlay';
import { usePlanDescription } from './usePlanDescription';

/** Leaves room for the labels of the outermost points. */
const FRAME_SCALE = 1.25;

export function PlanMap({ preview }: { preview: LoadedPreview }): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const { items } = preview.content;
  const description = usePlanDescription(preview.plan);
  const coordinates = useMemo(() => items.flatMap(getItemCoordinates), [items]);
  const bounds = useMemo(() => scaleBox(getBoundingBox(coordinates), FRAME_SCALE), [coordinates]);
  const fitItems = useCallback(
    (padding: EdgePadding) => {
      if (coordinates.length > 1) {
        mapRef.current?.moveCamera({ bounds }, { padding, durationMs: 0 });
      }
    },
    [bounds, coordinates],
  );
  return (
    <MapScreenFrame
      title={t('plans.preview.title')}
      controls={<LayerControl />}
      onPaddingChange={fitItems}
      card={
        <MapCard actions={<AddPlanButton preview={preview} />}>
          <MapCardHeader title={preview.plan.name} subtitle={description} />
        </MapCard>
      }
    >
      <BaseMap
        ref={mapRef}
        initialCamera={{ center: getBoxCenter(bounds), zoom: FIELD_ZOOM, bearingDeg: 0 }}
      >
        <PlanOverlay items={items} />
        <PositionOverlay />
      </BaseMap>
    </MapScreenFrame>
  );
}
