import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import type { Coordinate } from '../../utils/geodesy';
import { LayerControl } from '../map/LayerControl';
import { MapControlButton } from '../map/MapControlButton';

interface Props {
  mapCenter: Coordinate;
  onAddVertex(coordinate: Coordinate): void;
}

export function AreaEditorControls({ mapCenter, onAddVertex }: Props): ReactElement {
  const { t } = useTranslation();
  const fix = useAppStore('location', state => (state.isFixStale ? null : state.fix));
  return (
    <>
      <LayerControl />
      <MapControlButton
        icon="plus-circle-outline"
        label={t('areas.editor.addAtCenter')}
        onPress={() => onAddVertex(mapCenter)}
      />
      <MapControlButton
        icon="walk"
        label={t('areas.editor.addAtPosition')}
        isDisabled={!fix}
        onPress={() => fix && onAddVertex(fix)}
      />
    </>
  );
}
