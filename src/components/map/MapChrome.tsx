import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { EdgePadding } from '../../interfaces/MapRenderer';
import { SIDE_PANEL_WIDTH, SPACING } from '../../styles/theme';
import { MAP_CONTROL_SIZE } from './MapControlButton';
import { MapScale } from './MapScale';
import type { ScaleSubject } from './ScaleSubjectContext';

const MARGIN = SPACING.md;
/** From this width of the map on, the card is a side panel. */
const SIDE_PANEL_MIN_MAP_WIDTH = 640;

interface Props {
  /** The part of the safe area that overlaps the map. */
  insets: EdgeInsets;
  header: ReactNode;
  controls?: ReactNode;
  card?: ReactNode;
  /** By default the scale is the main map's. */
  scaleSubject?: ScaleSubject;
  /** Reports the edges of the map that the header and the card cover. */
  onPaddingChange?(padding: EdgePadding): void;
}

/** Lays out what floats over a map: a header, controls down the right, the scale and one card. */
export function MapChrome({
  insets,
  header,
  controls,
  card,
  scaleSubject,
  onPaddingChange,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const hasSidePanel = width >= SIDE_PANEL_MIN_MAP_WIDTH;
  const isSidePanelCovering = hasSidePanel && cardHeight > 0;

  const top = insets.top + (hasSidePanel ? 0 : headerHeight) + 2 * MARGIN;
  const bottom = insets.bottom + (hasSidePanel ? 0 : cardHeight) + 2 * MARGIN;
  const left = insets.left + (isSidePanelCovering ? SIDE_PANEL_WIDTH : 0) + 2 * MARGIN;
  const right = insets.right + 2 * MARGIN;
  useEffect(
    () => onPaddingChange?.({ top, right, bottom, left }),
    [bottom, left, onPaddingChange, right, top],
  );

  const headerView = (
    <View
      pointerEvents="box-none"
      onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      style={styles.header}
    >
      {header}
    </View>
  );
  const controlsView = (
    <View pointerEvents="box-none" style={styles.middle}>
      <View pointerEvents="box-none" style={styles.scale}>
        <MapScale {...scaleSubject} />
      </View>
      <View pointerEvents="box-none" style={styles.controls}>
        {controls}
      </View>
    </View>
  );
  const cardView = (
    <View
      pointerEvents="box-none"
      onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
      style={styles.card}
    >
      {card}
    </View>
  );

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[
        StyleSheet.absoluteFill,
        styles.chrome,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingRight: insets.right + MARGIN,
          paddingBottom: insets.bottom + SPACING.sm,
          paddingLeft: insets.left + MARGIN,
        },
      ]}
    >
      <View pointerEvents="box-none" style={hasSidePanel ? styles.sidePanel : styles.fullPanel}>
        {headerView}
        {!hasSidePanel && controlsView}
        {cardView}
      </View>
      {hasSidePanel && controlsView}
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: { flexDirection: 'row', gap: MARGIN },
  fullPanel: { flex: 1 },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between' },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  middle: { flex: 1, minHeight: MAP_CONTROL_SIZE + SPACING.sm },
  scale: { position: 'absolute', left: 0, bottom: SPACING.sm },
  // Controls that do not fit above the card wrap into a second column.
  controls: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignContent: 'flex-start',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  card: { flexShrink: 1 },
});
