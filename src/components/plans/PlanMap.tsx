import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemCoordinates } from '../../domain/item';
import { FIELD_ZOOM } from '../../domain/mapCamera';
import { useFramingCamera } from '../../hooks/useFramingCamera';
import type { LoadedPreview } from '../../stores/buddies/planPreviewStore';
import { getBoundingBox, getBoxCenter } from '../../utils/boundingBox';
import { BaseMap } from '../map/BaseMap';
import { LayerControl } from '../map/LayerControl';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapScreenFrame } from '../map/MapScreenFrame';
import { PositionOverlay } from '../map/PositionOverlay';
import { AddPlanButton } from './AddPlanButton';
import { PlanOverlay } from './PlanOverlay';
import { usePlanDescription } from './usePlanDescription';

export function PlanMap({ preview }: { preview: LoadedPreview }): ReactElement {
  const { t } = useTranslation();
  const { items } = preview.content;
  const description = usePlanDescription(preview.plan);
  const coordinates = useMemo(() => items.flatMap(getItemCoordinates), [items]);
  const center = useMemo(() => getBoxCenter(getBoundingBox(coordinates)), [coordinates]);
  const { mapRef, setPadding, setSize } = useFramingCamera(coordinates);
  return (
    <MapScreenFrame
      title={t('plans.preview.title')}
      controls={<LayerControl />}
      onPaddingChange={setPadding}
      card={
        <MapCard actions={<AddPlanButton preview={preview} />}>
          <MapCardHeader title={preview.plan.name} subtitle={description} />
        </MapCard>
      }
    >
      <BaseMap
        ref={mapRef}
        onSizeChange={setSize}
        initialCamera={{ center, zoom: FIELD_ZOOM, bearingDeg: 0 }}
      >
        <PlanOverlay items={items} />
        <PositionOverlay />
      </BaseMap>
    </MapScreenFrame>
  );
}
