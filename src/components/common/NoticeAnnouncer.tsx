import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';

/** Speaks each notice once, however many screens show it. */
export function NoticeAnnouncer(): null {
  useAnnouncement(useAppStore('notices', state => state.text));
  return null;
}
