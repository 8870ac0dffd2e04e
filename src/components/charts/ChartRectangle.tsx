import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { getRectangleSize, type Corner, type PixelRectangle } from '../../utils/pixelRectangle';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CornerHandle } from './CornerHandle';

const CORNERS: Corner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];
const ZOOM_STEP = 0.5;
const SIZE_ROW_WIDTH = 320;
/** In a narrower rectangle the size row would touch the bottom handles, so it moves above them. */
const MIN_INLINE_WIDTH = 220;
const SIZE_ROW_LIFT = 32;

interface Props {
  rectangle: PixelRectangle;
  limits: PixelRectangle;
  sizeLabel: string;
  onChange(rectangle: PixelRectangle): void;
  onZoom(zoomDelta: number): void;
}

/** Dims the map outside the rectangle. Touches pass through to the map except on its controls. */
export function ChartRectangle({ sizeLabel, onZoom, ...handleProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, top, right, bottom } = handleProps.rectangle;
  const { width, height } = getRectangleSize(handleProps.rectangle);
  const sizeRowTop = width < MIN_INLINE_WIDTH ? bottom - SIZE_ROW_LIFT : bottom;

  function renderSizeButton(sign: string, label: string, zoomDelta: number): ReactElement {
    return (
      <Touchable aria-label={label} onPress={() => onZoom(zoomDelta)} style={styles.sizeButton}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.sizeText}>
          {sign}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <View style={[styles.scrim, { left: 0, right: 0, top: 0, height: top }]} />
        <View style={[styles.scrim, { left: 0, right: 0, top: bottom, bottom: 0 }]} />
        <View style={[styles.scrim, { left: 0, width: left, top, height }]} />
        <View style={[styles.scrim, { left: right, right: 0, top, height }]} />
        <View style={[styles.outline, { left, top, width, height }]} />
      </View>
      <View
        pointerEvents="box-none"
        style={[styles.sizeRow, { left: left + width / 2, top: sizeRowTop }]}
      >
        <View style={styles.sizePill}>
          {renderSizeButton('−', t('charts.download.smallerArea'), ZOOM_STEP)}
          <AppText variant="labelStrong" maxFontSizeMultiplier={1.2} style={styles.sizeText}>
            {sizeLabel}
          </AppText>
          {renderSizeButton('+', t('charts.download.largerArea'), -ZOOM_STEP)}
        </View>
      </View>
      {CORNERS.map(corner => (
        <CornerHandle key={corner.xEdge + corner.yEdge} corner={corner} {...handleProps} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  scrim: { position: 'absolute', backgroundColor: colors.scrim },
  outline: { position: 'absolute', borderWidth: 2.5, borderColor: mapColors.band },
  sizeRow: {
    position: 'absolute',
    width: SIZE_ROW_WIDTH,
    height: TOUCH_TARGET_SIZE,
    marginLeft: -SIZE_ROW_WIDTH / 2,
    marginTop: -TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sizePill: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: mapColors.labelBackground,
  },
  sizeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sizeText: { color: mapColors.label, fontVariant: ['tabular-nums'] },
}));
