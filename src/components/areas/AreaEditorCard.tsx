import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { measureRings } from '../../domain/area';
import { removeSelectedVertex } from '../../domain/areaOutline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AreaOutlineEditor } from '../../hooks/useAreaOutline';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { MapCard } from '../map/MapCard';
import { AreaFigures } from './AreaFigures';

interface Props {
  editor: AreaOutlineEditor;
  hasHandles: boolean;
  onSaveRequest(): void;
}

export function AreaEditorCard({ editor, hasHandles, onSaveRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const { outline, problem } = editor;
  const { areaM2, perimeterM } = measureRings(outline.rings);
  const hint = t(`areas.editor.${problem ?? (hasHandles ? 'hint' : 'zoomIn')}`);
  useAnnouncement(hint);
  return (
    <MapCard>
      <AreaFigures areaM2={problem ? null : areaM2} perimeterM={perimeterM} />
      <AppText variant="label" color={problem === 'edgesCross' ? 'error' : 'onSurfaceVariant'}>
        {hint}
      </AppText>
      <Row>
        <Button
          isFlexible
          icon="check"
          label={t('areas.editor.next')}
          isDisabled={problem !== null}
          onPress={onSaveRequest}
        />
        <IconButton
          isOutlined
          icon="minus-circle-outline"
          label={t('areas.editor.removeCorner')}
          isDisabled={!hasHandles || outline.selection.vertexIndex < 0}
          onPress={() => editor.applyEdit(removeSelectedVertex)}
        />
      </Row>
    </MapCard>
  );
}
