import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AreaOutlineEditor } from '../../hooks/useAreaOutline';
import { useGpsFix } from '../../hooks/useGpsFix';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import type { Coordinate } from '../../utils/geodesy';
import { LayerControl } from '../map/LayerControl';
import { MapControlButton } from '../map/MapControlButton';

interface Props {
  editor: AreaOutlineEditor;
  mapCenter: Coordinate;
  onAddVertex(coordinate: Coordinate): void;
}

export function AreaEditorControls({ editor, mapCenter, onAddVertex }: Props): ReactElement {
  const { t } = useTranslation();
  const hasFix = useLocationStatus() === 'ready';
  const readGpsFix = useGpsFix();

  function addVertexAtPosition(): void {
    const fix = readGpsFix();
    if (fix) {
      onAddVertex(fix);
    }
  }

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
        isDisabled={!hasFix}
        onPress={addVertexAtPosition}
      />
      <MapControlButton
        icon="undo"
        label={t('areas.editor.undo')}
        isDisabled={!editor.hasChanges}
        onPress={editor.undoEdit}
      />
    </>
  );
}
