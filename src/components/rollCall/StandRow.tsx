import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useNowMs } from '../../hooks/useNowMs';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { MINUTE_MS } from '../../utils/formatTime';
import { CATEGORY_ICONS } from '../points/categoryIcons';
import { ActionRow } from './ActionRow';
import { StandSheet } from './StandSheet';
import { useOwnStand } from './useOwnStand';

export function StandRow(): ReactElement {
  const { t } = useTranslation();
  const isSharing = useIsSharing();
  const { isPending, leaveStand } = useAppStore('stand', state => state);
  const { stand, status } = useOwnStand(useNowMs(MINUTE_MS));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={isPending ? 'cloud-off-outline' : CATEGORY_ICONS.stand}
        isWarning={isPending}
        title={stand ? t('stand.own', { name: stand.name }) : t('stand.choose')}
        subtitle={status}
        onPress={isSharing ? () => setIsSheetOpen(true) : undefined}
        action={stand ? { label: t('stand.leave'), onPress: leaveStand } : undefined}
      />
      {isSheetOpen && <StandSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
