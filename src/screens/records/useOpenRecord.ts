import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { GoalRecord } from '../../domain/types';
import type { AppNavigation } from '../routes';

export function useOpenRecord(): (record: GoalRecord) => void {
  const navigation = useNavigation<AppNavigation>();
  return useCallback(
    ({ id, date, goalId, kind }) =>
      navigation.navigate(kind === 'move' ? 'MoveEditor' : 'RecordEditor', {
        goalId,
        recordKey: { id, date },
      }),
    [navigation],
  );
}
