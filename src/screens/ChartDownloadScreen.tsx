import type { RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartDownloadCard } from '../components/charts/ChartDownloadCard';
import { ChartRectangle } from '../components/charts/ChartRectangle';
import { describeRefusal } from '../components/charts/describeRefusal';
import { formatBoxSize } from '../components/charts/formatBoxSize';
import { BaseMap } from '../components/map/BaseMap';
import { MapScreenFrame } from '../components/map/MapScreenFrame';
import { PointsOverlay } from '../components/map/PointsOverlay';
import { PositionOverlay } from '../components/map/PositionOverlay';
import { findRefusal } from '../domain/chartPlan';
import { MAX_CHART_ZOOM, MIN_CHART_ZOOM, type ChartPlan } from '../domain/chartRegion';
import { useAppStore } from '../hooks/useAppStore';
import { useChartFraming } from '../hooks/useChartFraming';
import { useFormatters } from '../hooks/useFormatters';
import { useFreeStorageBytes } from '../hooks/useFreeStorageBytes';

type ChartOptions = Omit<ChartPlan, 'bbox'>;
type Props = { route: RouteProp<Pick<ReactNavigation.RootParamList, 'ChartDownload'>> };

const DEFAULT_OPTIONS: ChartOptions = {
  layer: 'topo',
  minZoom: MIN_CHART_ZOOM,
  maxZoom: MAX_CHART_ZOOM,
};

export function ChartDownloadScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { mapRef, ...framing } = useChartFraming(route.params?.bbox);
  const freeBytes = useFreeStorageBytes();
  const isOnline = useAppStore('device', state => state.isOnline);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const plan = { ...options, bbox: framing.bbox };
  const refusal = findRefusal(plan, { isOnline, freeBytes: freeBytes ?? Infinity });
  const changeOptions = (changes: Partial<ChartOptions>): void =>
    setOptions(previous => ({ ...previous, ...changes }));

  return (
    <MapScreenFrame
      title={t('charts.download.title')}
      error={refusal ? describeRefusal(refusal, plan, units) : undefined}
      card={
        <ChartDownloadCard
          plan={plan}
          initialName={route.params?.name}
          freeBytes={freeBytes}
          refusal={refusal}
          onChange={changeOptions}
        />
      }
      onPaddingChange={framing.setPadding}
    >
      <BaseMap
        ref={mapRef}
        areChartsOutlined
        baseLayer={plan.layer}
        initialCamera={framing.initialCamera}
        isRotationEnabled={false}
        onSizeChange={framing.setSize}
        onViewportChange={framing.setCamera}
      >
        <PointsOverlay />
        <PositionOverlay />
      </BaseMap>
      <ChartRectangle
        rectangle={framing.rectangle}
        limits={framing.limits}
        sizeLabel={formatBoxSize(plan.bbox, units)}
        onChange={framing.setRectangle}
        onZoom={framing.zoomBy}
      />
    </MapScreenFrame>
  );
}
