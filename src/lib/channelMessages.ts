import type { components } from './apiSchema';

export type Schemas = components['schemas'];

/** What the server sends on a group's channel. `join` stands for the reply to each `phx_join`. */
export interface ChannelEvents {
  join: Schemas['JoinReply'];
  presence: Schemas['PresenceEvent'];
  position: Schemas['PositionEvent'];
  hidden: Schemas['HiddenEvent'];
  sos: Schemas['Alert'];
  plans: Schemas['PlansEvent'];
  sos_updated: Schemas['Alert'];
  return_overdue: Schemas['ReturnOverdueEvent'];
}

export interface ChannelPushes {
  position: { payload: Schemas['PositionPush']; reply: unknown };
  hidden: { payload: Schemas['HiddenPush']; reply: unknown };
  sos: { payload: Schemas['SosRequest']; reply: Schemas['Alert'] };
}

/** Rejects with an `ApiError`: at once when the channel is not joined. */
export type PushEvent = <Event extends keyof ChannelPushes>(
  groupId: string,
  event: Event,
  payload: ChannelPushes[Event]['payload'],
) => Promise<ChannelPushes[Event]['reply']>;
