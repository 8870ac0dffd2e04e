import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useCameraTarget } from '../../hooks/useCameraTarget';
import type { EdgePadding, MapHandle } from '../../interfaces/MapRenderer';
import type { Coordinate } from '../../utils/geodesy';
import { BaseMap } from './BaseMap';
import { CloseCardOnBack } from './CloseCardOnBack';
import { MainMapCard } from './MainMapCard';
import { MainMapControls } from './MainMapControls';
import { MainMapHeader } from './MainMapHeader';
import { MainMapOverlays } from './MainMapOverlays';
import { MainMapStatus } from './MainMapStatus';
import { MapChrome } from './MapChrome';
import { FeaturesPressableContext } from './MapOverlay';

/** Each part subscribes to its own state, so a fix does not render this component. */
export function MainMap({ insets }: { insets: EdgeInsets }): ReactElement {
  const navigation = useNavigation();
  const { map, ruler } = useStores();
  const isRulerOpen = useAppStore('map', state => state.selection?.kind === 'ruler');
  const mapRef = useRef<MapHandle>(null);
  const [{ camera, setSelection }] = useState(map.getState);
  const [padding, setPadding] = useState<EdgePadding>(insets);
  const cameraHandlers = useCameraTarget(mapRef, padding);

  function handlePress(coordinate: Coordinate): void {
    if (isRulerOpen) {
      ruler.getState().appendVertex(coordinate);
    } else {
      setSelection(null);
    }
  }

  return (
    <View style={styles.container}>
      <BaseMap
        ref={mapRef}
        initialCamera={camera}
        onPress={handlePress}
        onLongPress={coordinate => navigation.navigate('PointForm', { coordinate })}
        {...cameraHandlers}
      >
        <FeaturesPressableContext value={!isRulerOpen}>
          <MainMapOverlays />
        </FeaturesPressableContext>
      </BaseMap>
      <MapChrome
        insets={insets}
        header={<MainMapHeader />}
        status={<MainMapStatus />}
        controls={<MainMapControls />}
        card={<MainMapCard />}
        onPaddingChange={setPadding}
      />
      <CloseCardOnBack />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
