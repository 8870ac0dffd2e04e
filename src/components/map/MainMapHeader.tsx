import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { SharingChip } from '../buddies/SharingChip';
import { Row } from '../common/Stack';
import { MapSearchBox } from '../search/MapSearchBox';
import { SosMapButton } from '../sos/SosMapButton';
import { NightModeControl } from './NightModeControl';

/** While a buddy's SOS is open, only Hide, night mode and SOS stay above the map. */
export function MainMapHeader(): ReactElement {
  const isSosSelected = useAppStore('map', state => state.selection?.kind === 'sos');
  return (
    <Row pointerEvents="box-none">
      {isSosSelected ? (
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
