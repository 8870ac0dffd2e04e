import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useMapChromeLayout } from '../../hooks/useMapChromeLayout';
import { SharingChip } from '../buddies/SharingChip';
import { Row } from '../common/Stack';
import { MapSearchBox } from '../search/MapSearchBox';
import { SosMapButton } from '../sos/SosMapButton';
import { NightModeControl } from './NightModeControl';

export function MainMapHeader(): ReactElement {
  const { hasMinimalHeader } = useMapChromeLayout();
  const hasGroup = useAppStore('groups', state => state.activeGroupId !== null);
  return (
    <Row pointerEvents="box-none">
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
