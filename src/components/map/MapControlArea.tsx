import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../styles/theme';
import { clamp } from '../../utils/clamp';
import { NoticeBar } from '../common/NoticeBar';
import { MAP_CONTROL_SIZE } from './MapControlButton';
import { MapScale } from './MapScale';
import type { ScaleSubject } from './ScaleSubjectContext';

const CONTROL_PITCH = MAP_CONTROL_SIZE + SPACING.sm;
const SCALE_HEIGHT = SPACING.xl;
/** A row of controls with the scale above it. */
const MIN_HEIGHT = CONTROL_PITCH + SCALE_HEIGHT;
/** The height that the reported bottom inset always leaves to the camera. */
const MIN_VIEWPORT_HEIGHT = 48;
/** The scale at its widest, with the longest credit. */
const SCALE_WIDTH = 240;
/** A constant, because the measured height depends on the width that this value decides. */
const MAX_NOTICE_HEIGHT = 136;

interface Props {
  scaleSubject?: ScaleSubject;
  /** Moves the scale this far to the left, into an empty side panel. */
  scaleOffset: number;
  /** Reports how much of the area's bottom the scale and a row of controls cover. */
  onCoveredHeightChange(height: number): void;
  /** Shown at the top of the area, clear of the controls. */
  notice: string | null;
  /** Reports the notice's height while it reaches the camera's center, and 0 otherwise. */
  onNoticeInsetChange(height: number): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The uncovered part of the map. Its controls form a column, or a row when a column does not fit. */
export function MapControlArea({
  scaleSubject,
  scaleOffset,
  onCoveredHeightChange,
  notice,
  onNoticeInsetChange,
  style,
  children,
}: Props): ReactElement {
  const [area, setArea] = useState({ width: Infinity, height: Infinity });
  const [controlsLength, setControlsLength] = useState(0);
  const isRow = controlsLength + 2 * SPACING.sm > area.height;
  const isScaleAboveRow = isRow && controlsLength + SCALE_WIDTH > area.width + scaleOffset;
  const contentHeight =
    (isRow ? CONTROL_PITCH : 0) + (!isRow || isScaleAboveRow ? SCALE_HEIGHT : 0);
  const coveredHeight = clamp(area.height - MIN_VIEWPORT_HEIGHT, 0, contentHeight);
  useEffect(() => onCoveredHeightChange(coveredHeight), [coveredHeight, onCoveredHeightChange]);
  const [measuredNoticeHeight, setMeasuredNoticeHeight] = useState(0);
  const noticeHeight = notice ? measuredNoticeHeight : 0;
  // Beside an empty side panel, the camera's center is left of the area.
  const isCenterCovered =
    scaleOffset === 0 && noticeHeight + SPACING.lg > (area.height - coveredHeight) / 2;
  const noticeInset = isCenterCovered ? noticeHeight : 0;
  useEffect(() => onNoticeInsetChange(noticeInset), [noticeInset, onNoticeInsetChange]);
  const isColumnBesideNotice = !isRow && controlsLength + MAX_NOTICE_HEIGHT > area.height;
  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={[styles.area, { minHeight: MIN_HEIGHT + noticeHeight }, style]}
    >
      {notice && (
        <View
          pointerEvents="none"
          onLayout={event => setMeasuredNoticeHeight(event.nativeEvent.layout.height)}
          style={[styles.notice, isColumnBesideNotice && styles.noticeBesideColumn]}
        >
          <NoticeBar text={notice} />
        </View>
      )}
      <View
        pointerEvents="box-none"
        // Controls are square, so the length is the same in both directions.
        onLayout={({ nativeEvent: { layout } }) =>
          setControlsLength(Math.max(layout.width, layout.height))
        }
        style={[styles.controls, isRow && styles.row]}
      >
        {children}
      </View>
      <View
        pointerEvents="box-none"
        style={[styles.scale, { left: -scaleOffset }, isScaleAboveRow && styles.scaleAboveRow]}
      >
        <MapScale {...scaleSubject} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  notice: { position: 'absolute', top: 0, left: 0, right: 0, paddingTop: SPACING.sm },
  noticeBesideColumn: { right: CONTROL_PITCH },
  controls: { position: 'absolute', right: 0, bottom: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  scale: { position: 'absolute', bottom: SPACING.sm },
  scaleAboveRow: { bottom: CONTROL_PITCH + SPACING.xs },
});
