import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Group } from '../../domain/buddies/group';
import { i18n } from '../../i18n/i18n';
import type { Unsubscribe } from '../../interfaces/Clock';
import type { Services } from '../../interfaces/Services';
import { createStoredValue } from '../../offline/storedValueRepository';
import type { DeviceStore } from '../deviceStore';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';

const REFRESH_RETRY_DELAY_MS = 5000;

interface GroupList {
  groups: Group[];
  /** The group that the screens show, that is shared with, and that an SOS goes to. */
  activeGroupId: string | null;
}

/** Each asynchronous action rejects with an `ApiError`. */
export interface GroupState extends GroupList {
  refreshStatus: 'loading' | 'loaded' | 'failed';
  selectGroup(groupId: string): void;
  createGroup(name: string): Promise<void>;
  joinGroup(joinCode: string): Promise<void>;
  renameGroup(groupId: string, name: string): Promise<void>;
  replaceJoinCode(groupId: string): Promise<void>;
  removeMember(groupId: string, userId: string): Promise<void>;
  leaveGroup(groupId: string): Promise<void>;
  updateGroup(group: Group): void;
  forgetGroup(groupId: string): void;
}

export type GroupStore = StoreApi<GroupState>;

export function selectActiveGroup({ groups, activeGroupId }: GroupState): Group | undefined {
  return groups.find(({ id }) => id === activeGroupId);
}

export function createGroupStore(
  { clock, database }: Services,
  {
    account,
    device,
    notices,
  }: { account: AccountStore; device: DeviceStore; notices: NoticeStore },
): GroupStore {
  const { callApi } = account.getState();
  const storedList = createStoredValue<GroupList>(database, 'groups');
  let cancelRetry: Unsubscribe | undefined;

  const store = createStore<GroupState>((_, get) => ({
    ...(storedList.read() ?? { groups: [], activeGroupId: null }),
    refreshStatus: 'loading',
    selectGroup: groupId => setGroups(get().groups, groupId),
    async createGroup(name) {
      addGroup(await callApi(api => api.POST('/groups', { body: { name } })));
    },
    async joinGroup(joinCode) {
      addGroup(await callApi(api => api.POST('/groups/join', { body: { joinCode } })));
    },
    async renameGroup(groupId, name) {
      const params = { path: { groupId } };
      get().updateGroup(
        await callApi(api => api.PATCH('/groups/{groupId}', { params, body: { name } })),
      );
    },
    async replaceJoinCode(groupId) {
      const params = { path: { groupId } };
      get().updateGroup(await callApi(api => api.POST('/groups/{groupId}/join-code', { params })));
    },
    async removeMember(groupId, userId) {
      const params = { path: { groupId, userId } };
      await callApi(api => api.DELETE('/groups/{groupId}/members/{userId}', { params }));
      await refreshGroups();
    },
    async leaveGroup(groupId) {
      const params = { path: { groupId } };
      await callApi(api => api.DELETE('/groups/{groupId}/membership', { params }));
      get().forgetGroup(groupId);
    },
    updateGroup: group =>
      setGroups(get().groups.map(other => (other.id === group.id ? group : other))),
    forgetGroup(groupId) {
      const group = get().groups.find(({ id }) => id === groupId);
      if (group) {
        setGroups(get().groups.filter(other => other !== group));
        notices.getState().showNotice(i18n.t('groups.removedNotice', { name: group.name }));
      }
    },
  }));

  function setGroups(groups: Group[], preferredId = store.getState().activeGroupId): void {
    const activeGroupId =
      (groups.find(({ id }) => id === preferredId) ?? groups.at(-1))?.id ?? null;
    notices.getState().attemptSave(() => storedList.write({ groups, activeGroupId }));
    store.setState({ groups, activeGroupId });
  }

  function addGroup(group: Group): void {
    setGroups([...store.getState().groups.filter(({ id }) => id !== group.id), group], group.id);
  }

  async function refreshGroups(): Promise<void> {
    cancelRetry?.();
    if (account.getState().token === null || !device.getState().isForeground) {
      return;
    }
    const groupsBeforeRequest = store.getState().groups;
    const groups = await callApi(api => api.GET('/groups')).catch(() => null);
    // An answer that a join, a removal or a sign-out overtook is out of date.
    const isCurrent = groups !== null && store.getState().groups === groupsBeforeRequest;
    if (isCurrent) {
      setGroups(groups);
    } else if (device.getState().isOnline) {
      cancelRetry?.();
      cancelRetry = clock.startTimeout(refreshGroups, REFRESH_RETRY_DELAY_MS);
    }
    store.setState({ refreshStatus: groups ? 'loaded' : 'failed' });
  }

  watchStore(
    account,
    state => state.user?.id,
    () => {
      setGroups([]);
      store.setState({ refreshStatus: 'loading' });
    },
  );
  watchStore(account, state => state.token, refreshGroups);
  device.subscribe(refreshGroups);
  return store;
}
