import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../domain/importPlan';
import { useStores } from '../../hooks/useAppStore';
import { useShowImportedItems } from '../../hooks/useShowImportedItems';
import type { ImportSession } from '../../stores/importStore';
import { formatInteger } from '../../utils/formatDistance';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ImportProgressBar } from './ImportProgressBar';

export function ImportActions({ session }: { session: ImportSession | null }): ReactElement {
  const { t } = useTranslation();
  const { endSession, pickFile, saveImport } = useStores().fileImport.getState();
  const showItems = useShowImportedItems();

  async function saveAndShow({ plannedItems }: ImportPlan): Promise<void> {
    if (await saveImport()) {
      showItems(plannedItems.map(({ item }) => item));
    }
  }

  if (session?.status === 'reading') {
    return <Button variant="outlined" label={t('common.cancel')} onPress={endSession} />;
  }
  if (!session || session.status === 'refused' || session.plan.plannedItems.length === 0) {
    return (
      <Button
        icon="folder-open-outline"
        label={t(session ? 'files.import.chooseAnother' : 'files.import.choose')}
        onPress={pickFile}
      />
    );
  }
  const count = session.plan.plannedItems.length;
  return (
    <>
      {session.status === 'saveFailed' && (
        <Banner tone="error" icon="alert-circle-outline" message={t('files.import.saveFailed')} />
      )}
      {session.status === 'saving' && <ImportProgressBar label={t('files.import.saving')} />}
      <Button
        icon="check"
        label={t('files.import.confirm', { count, number: formatInteger(count) })}
        isLoading={session.status === 'saving'}
        onPress={() => void saveAndShow(session.plan)}
      />
    </>
  );
}
