import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

export function BatterySaverDialog(): ReactElement | null {
  const { t } = useTranslation();
  const isOpen = useAppStore('battery', state => state.saverOffer === 'open');
  const answerOffer = useAppStore('battery', state => state.answerSaverOffer);
  const hasSos = useAppStore(
    'sos',
    state => state.ownAlert !== null || state.buddyAlerts.length > 0,
  );
  const declineOffer = (): void => answerOffer(false);
  // Nothing may cover an SOS.
  return isOpen && !hasSos ? (
    <Dialog
      isInline
      title={t('battery.offer.title')}
      message={t('battery.offer.message')}
      onClose={declineOffer}
      buttons={
        <>
          <Button
            isFlexible
            variant="outlined"
            label={t('battery.offer.decline')}
            onPress={declineOffer}
          />
          <Button isFlexible label={t('battery.offer.accept')} onPress={() => answerOffer(true)} />
        </>
      }
    />
  ) : null;
}
