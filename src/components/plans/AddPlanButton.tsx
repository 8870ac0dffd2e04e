import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useShowImportedItems } from '../../hooks/useShowImportedItems';
import type { LoadedPreview } from '../../stores/buddies/planPreviewStore';
import { Button } from '../common/Button';

function getAction({ merge }: LoadedPreview, wasAdded: boolean): 'add' | 'update' | 'open' {
  if (merge.plannedItems.length + merge.removedItems.length === 0) {
    return 'open';
  }
  return wasAdded ? 'update' : 'add';
}

export function AddPlanButton({ preview }: { preview: LoadedPreview }): ReactElement {
  const { t } = useTranslation();
  const showItems = useShowImportedItems();
  const addPlan = useAppStore('planPreview', state => state.addPlan);
  const wasAdded = useAppStore('plans', state => preview.plan.id in state.addedVersions);
  const action = getAction(preview, wasAdded);
  return (
    <Button
      icon={action === 'open' ? 'map-outline' : 'map-plus'}
      label={t(`plans.preview.${action}`)}
      onPress={() => addPlan() && showItems(preview.content.items)}
    />
  );
}
