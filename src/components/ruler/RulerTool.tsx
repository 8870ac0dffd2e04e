import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function RulerTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();

  function openRuler(): void {
    onClose();
    map.getState().setSelection({ kind: 'ruler' });
    map.getState().stopFollowing();
  }

  return <ToolTile icon="ruler" label={t('ruler.title')} onPress={openRuler} />;
}
