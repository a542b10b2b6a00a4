import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { refreshToday } from '../store/thunks/clockThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Refreshes today and calls `onRefresh` at launch, on foreground and at midnight. */
export function useDayRollover(onRefresh: () => void): void {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useServices();
  const handleRefresh = useEffectEvent(onRefresh);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDay(): void {
      const now = getCurrentTime();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshDay, endOfDay(now).getTime() - now + 1);
      dispatch(refreshToday());
      handleRefresh();
    }

    refreshDay();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshDay();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [dispatch, getCurrentTime]);
}
