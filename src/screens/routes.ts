import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RecordSelection } from '../components/reports/types';
import type { GoalFormValues } from '../domain/goals/goalForm';
import type { RecordKey } from '../domain/records/recordQueries';
import type { RuleInput } from '../domain/recurrence/rule';
import type { Day, RecordType } from '../domain/types';

export type TabParamList = {
  Goals: undefined;
  Calendar: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GoalEditor: { goalId?: string; prefill?: Partial<GoalFormValues> };
  GoalDetail: { goalId: string };
  GoalHistory: { goalId: string };
  RecordEditor: { goalId: string; recordKey?: RecordKey; type?: RecordType; date?: Day };
  QuickItems: { goalId: string };
  QuickItemEditor: { goalId: string; quickItemId?: string };
  Rules: { goalId: string };
  RuleEditor: { goalId: string; ruleId?: string; prefill?: Partial<RuleInput> };
  Search: { goalId?: string };
  PeriodRecords: RecordSelection;
  Categories: undefined;
  CategoryEditor: { categoryId?: string };
  Import: undefined;
  Restore: undefined;
  MoveEditor: { goalId: string; recordKey?: RecordKey };
  CorrectBalance: { goalId: string };
  FinishGoal: { goalId: string };
};

export type AppNavigation = StackNavigationProp<StackParamList>;
export type RouteProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
export type TabRouteProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<StackParamList>
>;
