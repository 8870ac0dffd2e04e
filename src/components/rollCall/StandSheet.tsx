import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../domain/buddies/member';
import { findOccupant } from '../../domain/buddies/rollCall';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useBuddies } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useOpenMap } from '../../hooks/useOpenMap';
import { MINUTE_MS } from '../../utils/formatTime';
import { getDistanceM } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DirectionLabel } from '../common/DirectionLabel';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { CATEGORY_ICONS } from '../points/categoryIcons';

/** Any other stand is checked in to from its card on the map. */
const MAX_STAND_COUNT = 20;

/** The nearest stands first. The order is fixed on opening, so that no row moves under a finger. */
export function StandSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { location, points } = useStores();
  const checkIn = useAppStore('stand', state => state.checkIn);
  const openMap = useOpenMap();
  const buddies = useBuddies();
  const nowMs = useNowMs(MINUTE_MS);
  const [origin] = useState(location.getState().fix);
  const [stands] = useState(() =>
    points
      .getState()
      .points.filter(({ category }) => category === 'stand')
      .sort((a, b) => (origin ? getDistanceM(origin, a) - getDistanceM(origin, b) : 0))
      .slice(0, MAX_STAND_COUNT),
  );
  return (
    <Sheet title={t('stand.choose')} isPadded={stands.length === 0} onClose={onClose}>
      {stands.length === 0 && (
        <Column gap="lg">
          <AppText color="onSurfaceVariant">{t('stand.noStands')}</AppText>
          <Button
            icon="map-outline"
            label={t('points.openMap')}
            onPress={() => {
              onClose();
              openMap();
            }}
          />
        </Column>
      )}
      {stands.map(stand => {
        const occupant = findOccupant(buddies, stand, nowMs);
        return (
          <ListRow
            key={stand.id}
            title={stand.name}
            subtitle={occupant && t('stand.occupied', { name: getFirstName(occupant.displayName) })}
            leading={
              occupant ? (
                <IconBadge icon="account-alert" color="onSafety" fill="safety" />
              ) : (
                <IconBadge icon={CATEGORY_ICONS.stand} />
              )
            }
            trailing={origin && <DirectionLabel from={origin} to={stand} />}
            onPress={() => {
              checkIn(stand);
              onClose();
            }}
          />
        );
      })}
    </Sheet>
  );
}
