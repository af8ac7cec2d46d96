import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useServices} from '@/shared/services/services';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/**
 * Calls `refreshData` on focus, on return to the foreground and by pull, and returns the props for the pull.
 * `refreshData` keeps its identity between renders and does not reject.
 */
export function useScreenRefresh(refreshData: () => Promise<unknown>): PullToRefresh {
  const {appLifecycle} = useServices();
  const [isPulled, setIsPulled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void refreshData();
      return appLifecycle.onForeground(() => void refreshData());
    }, [appLifecycle, refreshData]),
  );

  function refreshByPull(): void {
    setIsPulled(true);
    void refreshData().then(() => setIsPulled(false));
  }

  return {refreshing: isPulled, onRefresh: refreshByPull};
}
