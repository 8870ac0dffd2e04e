import type { ReturnChange } from '../domain/buddies/rollCall';
import type { CallApi } from './apiClient';

export function sendReturnChange(
  callApi: CallApi,
  groupId: string,
  change: ReturnChange,
): Promise<unknown> {
  const params = { path: { groupId } };
  switch (change.type) {
    case 'set': {
      const body = { returnDeadline: new Date(change.deadlineMs).toISOString() };
      return callApi(api => api.PUT('/groups/{groupId}/return-deadline', { params, body }));
    }
    case 'clear':
      return callApi(api => api.DELETE('/groups/{groupId}/return-deadline', { params }));
    case 'checkOut':
      return callApi(api => api.POST('/groups/{groupId}/check-out', { params }));
  }
}
