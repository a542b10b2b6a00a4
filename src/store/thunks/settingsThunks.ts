import type { Settings } from '../../domain/types';
import { commitChange } from '../commit';
import { settingsUpdated } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return commitChange(() => [settingsUpdated(changes)]);
}
