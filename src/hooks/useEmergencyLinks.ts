import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { SharedPosition } from '../domain/buddies/member';
import { formatCoordinates } from '../utils/formatCoordinates';
import { formatClockTime } from '../utils/formatTime';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

export function useEmergencyLinks(): {
  call911(): void;
  sendText(position: SharedPosition | null): void;
} {
  const { t } = useTranslation();
  const { links } = useServices();
  const { account, notices } = useStores();

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => notices.getState().showNotice(t('sos.cannotOpen')));
  }

  function sendText(position: SharedPosition | null): void {
    const sentences: string[] = [
      t('sos.textMessage', { name: account.getState().user?.displayName ?? '' }),
    ];
    if (position) {
      // Decimal degrees are plain ASCII, and every dispatcher and map app reads them.
      const coordinates = formatCoordinates(position, 'decimal');
      sentences.push(
        t('sos.textPosition', { time: formatClockTime(position.timeMs), coordinates }),
      );
    }
    // iOS separates the body with an ampersand, Android with a question mark.
    openUrl(
      `sms:${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(sentences.join(' '))}`,
    );
  }

  return { call911: () => openUrl('tel:911'), sendText };
}
