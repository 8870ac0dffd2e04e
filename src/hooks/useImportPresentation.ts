import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from './useAppStore';

/** Opens the Import screen for a file that arrives while the user is elsewhere, as with "Open with". */
export function useImportPresentation(): void {
  const navigation = useNavigation();
  const hasSession = useAppStore('fileImport', state => state.session !== null);
  useEffect(() => {
    if (hasSession) {
      navigation.navigate('Import');
    }
  }, [hasSession, navigation]);
}
