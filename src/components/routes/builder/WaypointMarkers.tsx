import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Waypoint } from '../../../domain/route';
import { createThemedStyles } from '../../../hooks/useTheme';
import { RADII } from '../../../styles/theme';
import type { Coordinate } from '../../../utils/geodesy';
import { AppText } from '../../common/AppText';
import { HandleTarget } from '../../map/HandleTarget';
import { MapMarker } from '../../map/MapMarker';

interface Props {
  waypoints: Waypoint[];
  selectedIndex: number | null;
  onSelect(index: number): void;
  onMove(index: number, coordinate: Coordinate): void;
}

export function WaypointMarkers({
  waypoints,
  selectedIndex,
  onSelect,
  onMove,
}: Props): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  return waypoints.map((waypoint, index) => (
    <MapMarker
      // Android draws a draggable marker from a snapshot, so a new look needs a new marker.
      key={`${index}-${index === selectedIndex}`}
      id={`waypoint-${index}`}
      coordinate={waypoint}
      onPress={() => onSelect(index)}
      onDragEnd={coordinate => onMove(index, coordinate)}
    >
      <HandleTarget
        accessible
        role="button"
        aria-label={t('routes.waypointName', { number: index + 1 })}
      >
        <View style={[styles.disc, index === selectedIndex && styles.selectedDisc]}>
          <AppText
            variant="labelStrong"
            allowFontScaling={false}
            style={index === selectedIndex ? styles.selectedNumber : styles.number}
          >
            {index + 1}
          </AppText>
        </View>
      </HandleTarget>
    </MapMarker>
  ));
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: mapColors.band,
    backgroundColor: mapColors.point,
    boxShadow: `0 0 0 1.5px ${mapColors.casing}`,
  },
  selectedDisc: { width: 40, height: 40, backgroundColor: mapColors.route },
  number: { color: mapColors.label },
  selectedNumber: { color: mapColors.casing },
}));
