import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalRecord } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { RowSurface } from '../common/RowSurface';
import { EntryRow } from './EntryRow';

interface RecordRowProps {
  record: GoalRecord;
  showsGoal?: boolean;
  onPress: (record: GoalRecord) => void;
}

export const RecordRow = memo(function RecordRow({
  record,
  showsGoal,
  onPress,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <RowSurface>
      <EntryRow
        entry={record}
        tag={record.recurringRuleId ? t('records.recurring') : undefined}
        amountCaption={formatDay(record.date)}
        showsGoal={showsGoal}
        onPress={() => onPress(record)}
      />
    </RowSurface>
  );
});
