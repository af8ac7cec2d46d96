import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {useScreenRefresh} from '@/shared/lib/useScreenRefresh';

export function useHomeScreen() {
  const shiftStore = useShiftStore();
  const queryClient = useQueryClient();
  const {isLoaded, shift, nextShift} = useStore(shiftStore);
  // A failure shows as the card or the offline banner, not as the default toast.
  const {mutateAsync: refreshShift, error: loadError} = useMutation({
    mutationFn: shiftStore.refreshTodayShift,
    onError: undefined,
  });

  const refreshHome = useCallback(
    () => Promise.allSettled([refreshShift(), queryClient.refetchQueries({type: 'active'}, {cancelRefetch: false})]),
    [queryClient, refreshShift],
  );

  return {isLoaded, shift, nextShift, loadError, pullToRefresh: useScreenRefresh(refreshHome)};
}
