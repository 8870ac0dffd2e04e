import type { Schemas } from '../../src/lib/channelMessages';

const CREATED_AT = '2026-10-01T00:00:00Z';

export const USER = {
  id: 'me',
  email: 'alex@example.test',
  emailConfirmed: true,
  displayName: 'Alex Moss',
};
export const PASSWORD = 'correct horse';
export const GROUP = {
  id: 'elk',
  name: 'Elk camp',
  joinCode: 'K7M4QP',
  ownerId: USER.id,
  createdAt: CREATED_AT,
};
export const OTHER_GROUP = {
  ...GROUP,
  id: 'deer',
  name: 'Deer lease',
  joinCode: 'B2C3D4',
  ownerId: 'jo',
};

export function createMember(
  userId: string,
  displayName: string,
  values: Partial<Schemas['MemberSnapshot']> = {},
): Schemas['MemberSnapshot'] {
  const rollCall = { stand: null, returnDeadline: null, overdue: false, checkedOutAt: null };
  return {
    userId,
    displayName,
    joinedAt: CREATED_AT,
    hidden: false,
    online: true,
    position: null,
    ...rollCall,
    ...values,
  };
}

/** Jo's position, 1 km north of (45, -110). */
export function createPosition(
  serverTimeMs: number,
  values: Partial<Schemas['PositionEvent']> = {},
): Schemas['PositionEvent'] {
  const at = new Date(serverTimeMs).toISOString();
  return {
    userId: 'jo',
    lat: 45.009,
    lon: -110,
    accuracyM: 6,
    headingDeg: null,
    at,
    fixAgeMs: 0,
    batteryLevel: null,
    ...values,
  };
}

/** Jo's SOS, 2 km north of (45, -110). */
export function createAlert(
  serverTimeMs: number,
  values: Partial<Schemas['Alert']> = {},
): Schemas['Alert'] {
  const at = new Date(serverTimeMs).toISOString();
  const sender = { groupId: GROUP.id, userId: 'jo', displayName: 'Jo Ruiz' };
  return {
    id: 'alert-1',
    ...sender,
    lat: 45.018,
    lon: -110,
    accuracyM: 6,
    at,
    fixAt: at,
    resolved: false,
    receipts: [],
    ...values,
  };
}
