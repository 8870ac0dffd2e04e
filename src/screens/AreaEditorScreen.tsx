import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaEditorCard } from '../components/areas/AreaEditorCard';
import { AreaEditorControls } from '../components/areas/AreaEditorControls';
import { AreaShapes } from '../components/areas/AreaShapes';
import { Crosshair } from '../components/areas/Crosshair';
import { SaveAreaDialog } from '../components/areas/SaveAreaDialog';
import { VertexHandles } from '../components/areas/VertexHandles';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { BaseMap } from '../components/map/BaseMap';
import { MapScreenFrame } from '../components/map/MapScreenFrame';
import { PointsOverlay } from '../components/map/PointsOverlay';
import { PositionOverlay } from '../components/map/PositionOverlay';
import type { Area } from '../domain/area';
import { insertVertex, listVertexHandles } from '../domain/areaOutline';
import { useStores } from '../hooks/useAppStore';
import { useAreaOutline } from '../hooks/useAreaOutline';
import { useEditorCamera } from '../hooks/useEditorCamera';
import { useServices } from '../hooks/useServices';
import { useShowArea } from '../hooks/useShowArea';
import type { Coordinate } from '../utils/geodesy';

export function AreaEditorScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['AreaEditor']>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { areas } = useStores();
  const showArea = useShowArea();
  const [areaId] = useState(() => route.params.areaId ?? generateId());
  const [savedArea] = useState(() => areas.getState().areas.find(({ id }) => id === areaId));
  const [isNaming, setIsNaming] = useState(false);
  const editor = useAreaOutline(savedArea);
  const { allowLeaving, discardDialog } = useDiscardGuard(editor.hasChanges, editor.closeDraft);
  const { rings, selection } = editor.outline;
  const shapes = useMemo(() => [{ id: areaId, rings }], [areaId, rings]);
  const vertices = useMemo(() => rings.flatMap(ring => ring.vertices), [rings]);
  const camera = useEditorCamera(vertices, selection);
  const handles = listVertexHandles(rings, camera.viewport?.bounds ?? null);

  function addVertex(coordinate: Coordinate): void {
    if (handles) {
      editor.applyEdit(outline => insertVertex(outline, coordinate));
    }
  }

  function saveArea(values: Pick<Area, 'name' | 'notes'>): boolean {
    const area = areas.getState().saveArea({ ...values, rings }, areaId);
    if (area) {
      editor.closeDraft();
      allowLeaving();
      showArea(area);
    }
    return area !== null;
  }

  return (
    <>
      <MapScreenFrame
        title={t(savedArea ? 'areas.editor.editTitle' : 'areas.draw')}
        controls={
          <AreaEditorControls editor={editor} mapCenter={camera.center} onAddVertex={addVertex} />
        }
        card={
          <AreaEditorCard
            editor={editor}
            hasHandles={handles !== null}
            onSaveRequest={() => setIsNaming(true)}
          />
        }
        onPaddingChange={camera.setPadding}
      >
        <BaseMap {...camera.mapProps} onPress={addVertex}>
          <AreaShapes areas={shapes} />
          <PointsOverlay />
          <PositionOverlay />
          <VertexHandles editor={editor} handles={handles ?? []} />
        </BaseMap>
        <Crosshair padding={camera.padding} />
      </MapScreenFrame>
      {isNaming && (
        <SaveAreaDialog
          savedArea={savedArea}
          onSave={saveArea}
          onClose={() => setIsNaming(false)}
        />
      )}
      {discardDialog}
    </>
  );
}
