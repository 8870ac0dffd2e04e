import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocatedAlerts } from '../../hooks/useLocatedAlerts';
import { useNowMs } from '../../hooks/useNowMs';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { formatClockTime, formatDate, HOUR_MS, MINUTE_MS } from '../../utils/formatTime';
import { AlertBanner } from './AlertBanner';
import { describeReceipts } from './describeReceipts';

export function OwnSosBanner({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDelivered = useAppStore('sos', state => state.isDelivered);
  const deliveredText =
    alert.receipts.length > 0 ? describeReceipts(t, alert, alert.userId) : t('sos.delivered');
  return (
    <AlertBanner
      kind="sos"
      title={t('sos.ownBanner')}
      details={isDelivered ? deliveredText : t('sos.notSent')}
      onPress={() => navigation.navigate('Sos')}
    />
  );
}

/** With several alerts, each press goes on to the next. */
export function BuddySosBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const showOnMap = useShowOnMap();
  const nowMs = useNowMs(MINUTE_MS);
  const alerts = useLocatedAlerts();
  const selectedIndex = useAppStore('map', ({ selection }) =>
    alerts.findIndex(({ userId }) => selection?.kind === 'sos' && userId === selection.id),
  );
  const alert = alerts[Math.max(0, selectedIndex)];
  const nextAlert = alerts[(selectedIndex + 1) % alerts.length];
  if (!alert || !nextAlert) {
    return null;
  }
  const { displayName, position, timeMs } = alert;
  const isOld = nowMs - timeMs > 12 * HOUR_MS;
  const details = [
    t('sos.sentAt', {
      time: isOld ? `${formatDate(timeMs)}, ${formatClockTime(timeMs)}` : formatClockTime(timeMs),
    }),
    !position && t('sos.positionMissing'),
    position?.accuracyM &&
      t('sos.positionAccuracy', { accuracy: formatHeight(position.accuracyM) }),
    alerts.length > 1 && t('sos.moreAlerts', { count: alerts.length - 1 }),
  ];
  return (
    <AlertBanner
      kind="sos"
      title={t('sos.needsHelp', { name: displayName })}
      details={details.filter(Boolean).join(' · ')}
      onPress={() => showOnMap({ kind: 'sos', id: nextAlert.userId }, nextAlert.position)}
    />
  );
}
