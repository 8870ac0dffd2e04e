import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { moveVertex, type VertexHandle } from '../../domain/areaOutline';
import type { AreaOutlineEditor } from '../../hooks/useAreaOutline';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import { HandleTarget } from '../map/HandleTarget';
import { MapMarker } from '../map/MapMarker';

interface Props {
  editor: AreaOutlineEditor;
  handles: VertexHandle[];
}

export function VertexHandles({ editor, handles }: Props): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selection } = editor.outline;
  return handles.map(({ address, coordinate }) => {
    const id = `vertex-${address.ringIndex}-${address.vertexIndex}`;
    const isSelected =
      address.ringIndex === selection.ringIndex && address.vertexIndex === selection.vertexIndex;
    return (
      <MapMarker
        // Android draws a marker once into a bitmap, so a new look needs a new marker.
        key={`${id}-${isSelected}`}
        id={id}
        coordinate={coordinate}
        onPress={() => editor.selectVertex(address)}
        onDragEnd={target => editor.applyEdit(outline => moveVertex(outline, address, target))}
      >
        <HandleTarget
          accessible
          role="img"
          aria-label={t('areas.editor.corner', { number: address.vertexIndex + 1 })}
        >
          <View style={[styles.handle, isSelected && styles.selectedHandle]} />
        </HandleTarget>
      </MapMarker>
    );
  });
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  handle: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: mapColors.casing,
    backgroundColor: mapColors.band,
  },
  selectedHandle: { width: 28, height: 28, borderWidth: 3, backgroundColor: mapColors.area },
}));
