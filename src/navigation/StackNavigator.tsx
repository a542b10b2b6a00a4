import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { GoalDetailScreen } from '../screens/goals/GoalDetailScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { GoalHistoryScreen } from '../screens/goals/GoalHistoryScreen';
import { QuickItemEditorScreen } from '../screens/quickItems/QuickItemEditorScreen';
import { QuickItemsScreen } from '../screens/quickItems/QuickItemsScreen';
import { RecordEditorScreen } from '../screens/records/RecordEditorScreen';
import type { StackParamList } from '../screens/routes';
import { withGoal } from '../screens/withGoal';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

const GoalDetailRoute = withGoal(GoalDetailScreen);
const GoalHistoryRoute = withGoal(GoalHistoryScreen);
const RecordEditorRoute = withGoal(RecordEditorScreen);
const QuickItemsRoute = withGoal(QuickItemsScreen);
const QuickItemEditorRoute = withGoal(QuickItemEditorScreen);

export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? 'none' : undefined,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailRoute} />
      <Stack.Screen name="GoalHistory" component={GoalHistoryRoute} />
      <Stack.Screen name="RecordEditor" component={RecordEditorRoute} />
      <Stack.Screen name="QuickItems" component={QuickItemsRoute} />
      <Stack.Screen name="QuickItemEditor" component={QuickItemEditorRoute} />
    </Stack.Navigator>
  );
}
