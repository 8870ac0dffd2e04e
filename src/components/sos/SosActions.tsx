import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore } from '../../hooks/useAppStore';
import { useEmergencyLinks } from '../../hooks/useEmergencyLinks';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { useSosResponse } from './useSosResponse';

/** The main actions on a buddy's SOS. Neither opens the paywall. */
export function SosActions({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const { call911 } = useEmergencyLinks();
  const { canNavigate, startNavigation } = useStartNavigation();
  const { isOnTheWay } = useSosResponse(alert);
  const setOnTheWay = useAppStore('alerts', state => state.setOnTheWay);
  const isShortLayout = useIsShortLayout();
  const { displayName: name, position, userId } = alert;

  function reportOnTheWay(): void {
    setOnTheWay(alert, true);
    if (canNavigate && position) {
      startNavigation({ type: 'sos', id: userId, name, position });
    }
  }

  return (
    <Row isWrapping>
      <Button
        isFlexible
        variant="safety"
        icon={isShortLayout ? undefined : 'near-me'}
        label={t(isOnTheWay ? 'common.navigate' : 'sos.onMyWay')}
        onPress={reportOnTheWay}
      />
      <Button
        isFlexible
        variant="outlined"
        icon={isShortLayout ? undefined : 'phone'}
        label={t('sos.call911')}
        onPress={call911}
      />
    </Row>
  );
}
