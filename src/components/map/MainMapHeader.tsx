import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChartChip } from '../charts/ChartChip';
import { ChartOfferBanner } from '../charts/ChartOfferBanner';
import { Row } from '../common/Stack';
import { NorthChip } from '../compass/NorthChip';
import { LightChip } from '../light/LightChip';
import { OffRouteChip } from '../navigation/OffRouteChip';
import { RecordingBanner } from '../tracks/RecordingBanner';
import { RecordingChip } from '../tracks/RecordingChip';
import { WindChip } from '../wind/WindChip';
import { AccuracyChip } from './AccuracyChip';
import { LocationBanner } from './LocationBanner';
import { NightModeControl } from './NightModeControl';

export function MainMapHeader(): ReactElement {
  return (
    <>
      <Row pointerEvents="box-none" style={styles.topRow}>
        <NightModeControl />
      </Row>
      <LocationBanner />
      <ChartOfferBanner />
      <RecordingBanner />
      <Row pointerEvents="box-none" style={styles.chips}>
        <AccuracyChip />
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
  topRow: { justifyContent: 'flex-end' },
  chips: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
});
