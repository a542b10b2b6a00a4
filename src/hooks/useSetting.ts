import type { Settings } from '../domain/types';
import { selectSettings } from '../store/selectors/baseSelectors';
import { updateSettings } from '../store/thunks/settingsThunks';
import { useAppSelector } from './useAppStore';
import { useCommit } from './useCommit';

interface SettingBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function useSetting<Key extends keyof Settings>(key: Key): SettingBinding<Settings[Key]> {
  const commit = useCommit();
  return {
    value: useAppSelector((state) => selectSettings(state)[key]),
    onChange: (value) => commit(updateSettings({ [key]: value })),
  };
}
