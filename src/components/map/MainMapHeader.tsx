import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { GroupChips } from '../buddies/GroupChips';
import { SharingChip } from '../buddies/SharingChip';
import { ChartChip } from '../charts/ChartChip';
import { ChartOfferBanner } from '../charts/ChartOfferBanner';
import { Row } from '../common/Stack';
import { NorthChip } from '../compass/NorthChip';
import { LightChip } from '../light/LightChip';
import { OffRouteChip } from '../navigation/OffRouteChip';
import { MapSearchBox } from '../search/MapSearchBox';
import { SosMapButton } from '../sos/SosMapButton';
import { RecordingBanner } from '../tracks/RecordingBanner';
import { RecordingChip } from '../tracks/RecordingChip';
import { WindChip } from '../wind/WindChip';
import { AccuracyChip } from './AccuracyChip';
import { LocationBanner } from './LocationBanner';
import { NightModeControl } from './NightModeControl';

export function MainMapHeader(): ReactElement {
  const isSosSelected = useAppStore('map', state => state.selection?.kind === 'sos');
  // A buddy's SOS gets the room.
  if (isSosSelected) {
    return (
      <Row pointerEvents="box-none" style={styles.sosRow}>
        <SharingChip />
        <SosMapButton />
      </Row>
    );
  }
  return (
    <>
      <Row pointerEvents="box-none">
        <MapSearchBox />
        <NightModeControl />
        <SosMapButton />
      </Row>
      <LocationBanner />
      <ChartOfferBanner />
      <RecordingBanner />
      <Row pointerEvents="box-none" style={styles.chips}>
        <AccuracyChip />
        <GroupChips />
        <RecordingChip />
        <OffRouteChip />
        <ChartChip />
        <LightChip />
        <WindChip />
        <NorthChip />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  sosRow: { justifyContent: 'space-between' },
  chips: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
});
