import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useMapChromeLayout } from '../../hooks/useMapChromeLayout';
import { SharingChip } from '../buddies/SharingChip';
import { Row } from '../common/Stack';
import { MapSearchBox } from '../search/MapSearchBox';
import { SOS_TARGET_SIZE } from '../sos/SosHoldButton';
import { SosMapButton } from '../sos/SosMapButton';
import { NightModeControl } from './NightModeControl';

export function MainMapHeader(): ReactElement {
  const { hasMinimalHeader } = useMapChromeLayout();
  const hasGroup = useAppStore('groups', state => state.activeGroupId !== null);
  return (
    <Row pointerEvents="box-none" style={styles.header}>
      {hasMinimalHeader && hasGroup ? (
        <Row isFlexible pointerEvents="box-none">
          <SharingChip />
        </Row>
      ) : (
        <MapSearchBox />
      )}
      <NightModeControl />
      <SosMapButton />
    </Row>
  );
}

// The height is the same with and without the SOS button, so chips beside the row stay aligned.
const styles = StyleSheet.create({ header: { minHeight: SOS_TARGET_SIZE } });
