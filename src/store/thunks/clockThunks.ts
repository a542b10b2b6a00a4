import { toLocalDay } from '../../domain/days';
import { todayChanged } from '../slices/runtimeSlice';
import type { AppThunk } from '../types';

export function refreshToday(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(todayChanged(toLocalDay(services.getCurrentTime())));
  };
}
