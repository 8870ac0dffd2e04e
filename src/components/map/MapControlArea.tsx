import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { MAP_CONTROL_SIZE } from './MapControlButton';
import { MapScale } from './MapScale';
import type { ScaleSubject } from './ScaleSubjectContext';

const CONTROL_PITCH = MAP_CONTROL_SIZE + SPACING.sm;
/** A row of controls with the scale above it. */
const MIN_HEIGHT = CONTROL_PITCH + SPACING.xl;
/** The scale at its widest, with the longest credit. */
const SCALE_WIDTH = 260;

interface Props {
  scaleSubject?: ScaleSubject;
  /** Moves the scale this far to the left, into an empty side panel. */
  scaleOffset: number;
  /** Reports how much of the area's bottom a row of controls covers. */
  onRowHeightChange(height: number): void;
  children?: ReactNode;
}

/** The uncovered part of the map. Its controls form a column, or a row when a column does not fit. */
export function MapControlArea({
  scaleSubject,
  scaleOffset,
  onRowHeightChange,
  children,
}: Props): ReactElement {
  const [area, setArea] = useState({ width: Infinity, height: Infinity });
  const [controlsLength, setControlsLength] = useState(0);
  const isRow = controlsLength + SPACING.sm > area.height;
  const isScaleAboveRow = isRow && controlsLength + SCALE_WIDTH > area.width + scaleOffset;
  // The limit leaves the camera some room when the area is hardly taller than the row.
  const rowHeight = isRow ? Math.min(MIN_HEIGHT, area.height / 3) : 0;
  useEffect(() => onRowHeightChange(rowHeight), [onRowHeightChange, rowHeight]);
  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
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
  area: { flex: 1, minHeight: MIN_HEIGHT },
  controls: { position: 'absolute', right: 0, bottom: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  scale: { position: 'absolute', bottom: SPACING.sm },
  scaleAboveRow: { bottom: CONTROL_PITCH + SPACING.xs },
});
