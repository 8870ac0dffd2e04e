import type { ReactElement } from 'react';
import type { Member } from '../../domain/buddies/member';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { Coordinate } from '../../utils/geodesy';
import { DirectionLabel } from '../common/DirectionLabel';
import { ListRow } from '../common/ListRow';
import { BuddyAvatar } from './BuddyAvatar';
import { useBuddyStatus } from './useBuddyStatus';

interface Props {
  buddy: Member;
  origin: Coordinate | null;
  nowMs: number;
}

/** A press shows the buddy on the map. */
export function BuddyRow({ buddy, origin, nowMs }: Props): ReactElement {
  const showOnMap = useShowOnMap();
  const { position, state, text } = useBuddyStatus(buddy, nowMs);
  const kind = state === 'sos' ? 'sos' : 'buddy';
  return (
    <ListRow
      title={buddy.displayName}
      subtitle={text}
      leading={<BuddyAvatar name={buddy.displayName} state={state} />}
      trailing={origin && position && <DirectionLabel from={origin} to={position} />}
      onPress={position ? () => showOnMap({ kind, id: buddy.userId }, position) : undefined}
    />
  );
}
