import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up as ordinary cards. A native modal would cover the sheets and the snackbar on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
    </Stack.Navigator>
  );
}
