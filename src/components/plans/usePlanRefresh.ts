import { useCallback, useEffect, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';

type RefreshStatus = 'loading' | 'loaded' | 'unreachable' | 'offline';

/** Asks the server for the group's list, which a disconnected hunter gets in no other way. */
export function usePlanRefresh(groupId: string): { status: RefreshStatus; retry(): void } {
  const isOnline = useAppStore('device', state => state.isOnline);
  const refreshPlans = useAppStore('plans', state => state.refreshPlans);
  const [status, setStatus] = useState<RefreshStatus>('loading');
  const sendRequest = useCallback(() => {
    refreshPlans(groupId).then(
      () => setStatus('loaded'),
      () => setStatus('unreachable'),
    );
  }, [groupId, refreshPlans]);
  useEffect(() => {
    if (isOnline) {
      sendRequest();
    }
  }, [isOnline, sendRequest]);
  return {
    status: isOnline ? status : 'offline',
    retry() {
      setStatus('loading');
      sendRequest();
    },
  };
}
