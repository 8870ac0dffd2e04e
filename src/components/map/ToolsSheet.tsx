import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { DrawAreaTool } from '../areas/DrawAreaTool';
import { Sheet } from '../common/Sheet';
import { CompassTools } from '../compass/CompassTools';
import { FileTools } from '../files/FileTools';
import { SunAndMoonTool } from '../light/SunAndMoonTool';
import { AddPointTool } from '../points/AddPointTool';
import { ParkingTool } from '../points/ParkingTool';
import { NewRouteTool } from '../routes/NewRouteTool';
import { RulerTool } from '../ruler/RulerTool';
import { TripCheckTool } from '../trip/TripCheckEntries';
import { BacktrackTool } from '../tracks/BacktrackTool';
import { WindTool } from '../wind/WindTool';
import type { ToolProps } from './ToolTile';

export function ToolsSheet({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.tools')} onClose={onClose}>
      <View style={styles.grid}>
        <ParkingTool onClose={onClose} />
        <BacktrackTool onClose={onClose} />
        <RulerTool onClose={onClose} />
        <WindTool onClose={onClose} />
        <SunAndMoonTool onClose={onClose} />
        <CompassTools onClose={onClose} />
        <AddPointTool onClose={onClose} />
        <NewRouteTool onClose={onClose} />
        <DrawAreaTool onClose={onClose} />
        <TripCheckTool onClose={onClose} />
        <FileTools onClose={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm },
});
