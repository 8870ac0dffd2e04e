import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useMapNotice } from '../../hooks/useMapNotice';
import { useTheme } from '../../hooks/useTheme';
import type { EdgePadding } from '../../interfaces/MapRenderer';
import { SIDE_PANEL_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { MapControlArea } from './MapControlArea';
import type { ScaleSubject } from './ScaleSubjectContext';

const MARGIN = SPACING.md;
/** From this width of the map on, the card is a side panel. */
const SIDE_PANEL_MIN_MAP_WIDTH = 640;
/** A row of five controls and the margins, which the side panel leaves free. */
const MIN_WIDTH_BESIDE_PANEL = 282 + 3 * MARGIN;

interface Props {
  /** The part of the safe area that overlaps the map. */
  insets: EdgeInsets;
  header: ReactNode;
  /** Banners and chips: below the header, or beside it when the card is a side panel. */
  status?: ReactNode;
  controls?: ReactNode;
  card?: ReactNode;
  /** True by default. A notice changes only the main map's padding: an editor's work must not move. */
  isMainMap?: boolean;
  /** By default the scale is the main map's. */
  scaleSubject?: ScaleSubject;
  /** Reports the edges of the map that the header, the status, the card, the scale and a row of controls cover. */
  onPaddingChange?(padding: EdgePadding): void;
}

/** Lays out what floats over a map: a header, its status, the controls, the scale and one card. */
export function MapChrome({
  insets,
  header,
  status,
  controls,
  card,
  isMainMap = true,
  scaleSubject,
  onPaddingChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const notice = useMapNotice(isMainMap);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const [statusHeight, setStatusHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const hasSidePanel = width >= SIDE_PANEL_MIN_MAP_WIDTH;
  const panelWidth = Math.min(
    SIDE_PANEL_WIDTH,
    width - insets.left - insets.right - MIN_WIDTH_BESIDE_PANEL,
  );

  // On a portrait tablet, the area above the side panel's card is larger than the one beside it.
  const isCameraBesidePanel = hasSidePanel && width >= height;
  const topChromeHeight = hasSidePanel
    ? Math.max(isCameraBesidePanel ? 0 : headerHeight, statusHeight)
    : headerHeight + statusHeight;
  const top = insets.top + topChromeHeight + (isMainMap ? noticeHeight : 0) + 2 * MARGIN;
  const bottom = insets.bottom + (isCameraBesidePanel ? 0 : cardHeight) + controlsHeight + MARGIN;
  const left = insets.left + (isCameraBesidePanel && cardHeight > 0 ? panelWidth : 0) + 2 * MARGIN;
  const right = insets.right + 2 * MARGIN;
  useEffect(
    () => onPaddingChange?.({ top, right, bottom, left }),
    [bottom, left, onPaddingChange, right, top],
  );

  const besidePanel = hasSidePanel && { marginLeft: panelWidth + MARGIN };
  // Centers the chips on a header that is taller than a touch target, and is 0 beside a title bar.
  const sideStatusOffset = Math.max(0, headerHeight - SPACING.sm - TOUCH_TARGET_SIZE);
  // Both layouts share one element tree, so that a rotation unmounts no open sheet or dialog.
  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        StyleSheet.absoluteFill,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingRight: insets.right + MARGIN,
          paddingBottom: insets.bottom + SPACING.sm,
          paddingLeft: insets.left + MARGIN,
        },
      ]}
    >
      <View
        pointerEvents="none"
        style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.background }]}
      />
      <View pointerEvents="box-none" style={styles.fill}>
        <View
          pointerEvents="box-none"
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[styles.header, hasSidePanel && [styles.sideHeader, { width: panelWidth }]]}
        >
          {header}
        </View>
        <View
          pointerEvents="box-none"
          onLayout={event => setStatusHeight(event.nativeEvent.layout.height)}
          style={[styles.status, hasSidePanel && { paddingTop: sideStatusOffset }, besidePanel]}
        >
          {status}
        </View>
        <MapControlArea
          // The controls' own bottom gap would lift them above the side panel's edge.
          style={[besidePanel, hasSidePanel && styles.sideControlArea]}
          scaleSubject={scaleSubject}
          scaleOffset={hasSidePanel && cardHeight === 0 ? panelWidth + MARGIN : 0}
          notice={notice}
          onCoveredHeightChange={setControlsHeight}
          onNoticeInsetChange={setNoticeHeight}
        >
          {controls}
        </MapControlArea>
        <View
          pointerEvents="box-none"
          style={
            hasSidePanel
              ? [styles.sidePanel, { top: headerHeight, width: panelWidth }]
              : styles.card
          }
        >
          <View
            pointerEvents="box-none"
            onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
            style={styles.card}
          >
            {card}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The status bar's icons follow the theme, and the map under them may be light or dark.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.6 },
  fill: { flex: 1 },
  header: { paddingBottom: SPACING.sm },
  status: { gap: SPACING.sm },
  card: { flexShrink: 1 },
  sideHeader: { position: 'absolute', top: 0, left: 0 },
  sideControlArea: { marginBottom: -SPACING.sm },
  sidePanel: { position: 'absolute', left: 0, bottom: 0, justifyContent: 'flex-end' },
});
