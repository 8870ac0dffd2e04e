import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName, type Member } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useMappedBuddies } from '../../hooks/useBuddies';
import { useDirectionText } from '../../hooks/useDirectionText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowMs } from '../../hooks/useNowMs';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { SECOND_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { MapCardDetails } from '../map/MapCardDetails';
import { BuddyAvatar } from './BuddyAvatar';
import { useBuddyStatus } from './useBuddyStatus';

function CardContent({ buddy, onClose }: { buddy: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatHeight } = useFormatters();
  const { canNavigate, startNavigation } = useStartNavigation();
  const { position, state, text } = useBuddyStatus(buddy, useNowMs(SECOND_MS));
  const direction = useDirectionText(position);
  const accuracy = position?.accuracyM
    ? [t('sos.accuracy', { accuracy: formatHeight(position.accuracyM) })]
    : [];
  return (
    <MapCard
      actions={
        position && (
          <Button
            icon="near-me"
            label={t('buddies.navigateTo', { name: getFirstName(buddy.displayName) })}
            isDisabled={!canNavigate}
            onPress={() =>
              startNavigation({
                type: 'buddy',
                id: buddy.userId,
                name: buddy.displayName,
                position,
              })
            }
          />
        )
      }
    >
      <MapCardHeader
        hasDetails={position !== null}
        leading={<BuddyAvatar name={buddy.displayName} state={state} />}
        title={buddy.displayName}
        subtitle={direction}
        onClose={onClose}
      />
      <Row>
        <Icon name="clock-outline" size={18} color="onSurfaceVariant" />
        <Column isFlexible>
          <AppText variant="label">{text}</AppText>
        </Column>
      </Row>
      {position && (
        <MapCardDetails>
          <AppText variant="label" color="onSurfaceVariant" selectable>
            {[formatCoordinates(position), ...accuracy].join(' · ')}
          </AppText>
        </MapCardDetails>
      )}
    </MapCard>
  );
}

export function BuddyCard({ userId }: { userId: string }): ReactElement | null {
  const buddy = useMappedBuddies().find(other => other.userId === userId);
  const setSelection = useAppStore('map', state => state.setSelection);
  useEffect(() => {
    if (!buddy) {
      setSelection(null);
    }
  }, [buddy, setSelection]);
  return buddy ? <CardContent buddy={buddy} onClose={() => setSelection(null)} /> : null;
}
