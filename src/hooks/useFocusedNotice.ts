import { useIsFocused } from '@react-navigation/native';
import { useAppStore } from './useAppStore';

/** The current notice, or null while the calling screen is not focused. */
export function useFocusedNotice(): string | null {
  const text = useAppStore('notices', state => state.text);
  return useIsFocused() ? text : null;
}
