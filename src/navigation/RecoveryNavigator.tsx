import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentProps, ReactElement } from 'react';

import { RestoreScreen } from '../screens/data/RestoreScreen';
import { UnreadableDataScreen } from '../screens/recovery/UnreadableDataScreen';
import { useStackScreenOptions } from './useStackScreenOptions';

type RecoveryNavigatorProps = Omit<ComponentProps<typeof UnreadableDataScreen>, 'onRestore'>;

const Stack = createStackNavigator<{ UnreadableData: undefined; Restore: undefined }>();

/** The only screens available while the stored data cannot be read. */
export function RecoveryNavigator(props: RecoveryNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="UnreadableData">
        {({ navigation }) => (
          <UnreadableDataScreen {...props} onRestore={() => navigation.navigate('Restore')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
