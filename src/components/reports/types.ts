import type { GoalScope } from '../../domain/reports/goalScope';
import type { PeriodUnit } from '../../domain/reports/periods';
import type { DayRange } from '../../domain/types';

/** Identifies the records behind a figure, within the selected goal scope. */
export interface RecordSelection {
  unit: PeriodUnit;
  range: DayRange;
  categoryId?: string;
}

export interface ReportProps {
  scope: GoalScope;
  range: DayRange;
  onOpenRecords: (selection: RecordSelection) => void;
}
