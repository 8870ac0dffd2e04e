import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { MAX_CHART_ZOOM, MIN_CHART_ZOOM } from '../../domain/chartRegion';
import { useDragResponder } from '../../hooks/useDragResponder';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { clamp } from '../../utils/clamp';

const THUMB_SIZE = 24;
const STEP_COUNT = MAX_CHART_ZOOM - MIN_CHART_ZOOM;

interface Props {
  minZoom: number;
  maxZoom: number;
  onChange(range: { minZoom: number; maxZoom: number }): void;
}

function toPercentage(stepCount: number): DimensionValue {
  return `${(stepCount / STEP_COUNT) * 100}%`;
}

/** A tap or a drag moves the nearer thumb. */
export function ZoomRangeSlider({ minZoom, maxZoom, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function changeRange(fixedZoom: number, movedZoom: number): void {
    const zoom = clamp(Math.round(movedZoom), MIN_CHART_ZOOM, MAX_CHART_ZOOM);
    onChange({ minZoom: Math.min(fixedZoom, zoom), maxZoom: Math.max(fixedZoom, zoom) });
  }

  const responderProps = useDragResponder(localX => {
    const toZoom = (x: number): number =>
      MIN_CHART_ZOOM + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * STEP_COUNT;
    const fixedZoom = toZoom(localX) < (minZoom + maxZoom) / 2 ? maxZoom : minZoom;
    changeRange(fixedZoom, toZoom(localX));
    return deltaX => changeRange(fixedZoom, toZoom(localX + deltaX));
  });

  function renderThumb(label: string, zoom: number, otherZoom: number): ReactElement {
    return (
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={MIN_CHART_ZOOM}
        aria-valuemax={MAX_CHART_ZOOM}
        aria-valuenow={zoom}
        aria-valuetext={String(zoom)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          changeRange(otherZoom, zoom + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.thumb, { left: toPercentage(zoom - MIN_CHART_ZOOM) }]}
      />
    );
  }

  return (
    <View
      {...responderProps}
      testID="zoom-range"
      pointerEvents="box-only"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.range,
            {
              left: toPercentage(minZoom - MIN_CHART_ZOOM),
              width: toPercentage(maxZoom - minZoom),
            },
          ]}
        />
        {renderThumb(t('charts.download.minZoom'), minZoom, maxZoom)}
        {renderThumb(t('charts.download.maxZoom'), maxZoom, minZoom)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
    justifyContent: 'center',
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  range: { position: 'absolute', height: '100%', backgroundColor: colors.primaryStrong },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryStrong,
  },
}));
