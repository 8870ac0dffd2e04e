import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../components/common/StackScreen';
import { ImportActions } from '../components/files/ImportActions';
import { ImportContent } from '../components/files/ImportContent';
import { useAppStore } from '../hooks/useAppStore';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppStore('fileImport', state => state.session);
  const endSession = useAppStore('fileImport', state => state.endSession);
  useEffect(() => navigation.addListener('beforeRemove', endSession), [endSession, navigation]);
  return (
    <StackScreen
      isModal
      icon="file-import-outline"
      title={t('files.import.title')}
      isScrollable={!session || !('plan' in session)}
      footer={<ImportActions session={session} />}
    >
      <ImportContent session={session} />
    </StackScreen>
  );
}
