import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useRecurringGeneration } from '../hooks/useRecurringGeneration';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryEditorScreen } from '../screens/categories/CategoryEditorScreen';
import { ImportScreen } from '../screens/data/ImportScreen';
import { RestoreScreen } from '../screens/data/RestoreScreen';
import { CorrectBalanceScreen } from '../screens/goals/CorrectBalanceScreen';
import { FinishGoalScreen } from '../screens/goals/FinishGoalScreen';
import { GoalDetailScreen } from '../screens/goals/GoalDetailScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { GoalHistoryScreen } from '../screens/goals/GoalHistoryScreen';
import { QuickItemEditorScreen } from '../screens/quickItems/QuickItemEditorScreen';
import { QuickItemsScreen } from '../screens/quickItems/QuickItemsScreen';
import { MoveEditorScreen } from '../screens/records/MoveEditorScreen';
import { RecordEditorScreen } from '../screens/records/RecordEditorScreen';
import { RuleEditorScreen } from '../screens/recurring/RuleEditorScreen';
import { RulesScreen } from '../screens/recurring/RulesScreen';
import { PeriodRecordsScreen } from '../screens/reports/PeriodRecordsScreen';
import type { StackParamList } from '../screens/routes';
import { SearchScreen } from '../screens/search/SearchScreen';
import { withGoal } from '../screens/withGoal';
import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator<StackParamList>();

const GoalDetailRoute = withGoal(GoalDetailScreen);
const GoalHistoryRoute = withGoal(GoalHistoryScreen);
const RecordEditorRoute = withGoal(RecordEditorScreen);
const QuickItemsRoute = withGoal(QuickItemsScreen);
const QuickItemEditorRoute = withGoal(QuickItemEditorScreen);
const RulesRoute = withGoal(RulesScreen);
const RuleEditorRoute = withGoal(RuleEditorScreen);
const MoveEditorRoute = withGoal(MoveEditorScreen);
const CorrectBalanceRoute = withGoal(CorrectBalanceScreen);
const FinishGoalRoute = withGoal(FinishGoalScreen);

export function StackNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  useRecurringGeneration();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailRoute} />
      <Stack.Screen name="GoalHistory" component={GoalHistoryRoute} />
      <Stack.Screen name="RecordEditor" component={RecordEditorRoute} />
      <Stack.Screen name="QuickItems" component={QuickItemsRoute} />
      <Stack.Screen name="QuickItemEditor" component={QuickItemEditorRoute} />
      <Stack.Screen name="Rules" component={RulesRoute} />
      <Stack.Screen name="RuleEditor" component={RuleEditorRoute} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="PeriodRecords" component={PeriodRecordsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="MoveEditor" component={MoveEditorRoute} />
      <Stack.Screen name="CorrectBalance" component={CorrectBalanceRoute} />
      <Stack.Screen name="FinishGoal" component={FinishGoalRoute} />
    </Stack.Navigator>
  );
}
