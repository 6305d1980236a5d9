import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PartsScreen } from '../screens/parts/PartsScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name={ROUTES.parts}
        component={PartsScreen}
        options={{ title: t('common.tabs.parts'), icon: 'hardware-chip' }}
      />
      <Tab.Screen
        name={ROUTES.projects}
        component={ProjectsScreen}
        options={{ title: t('common.tabs.projects'), icon: 'construct' }}
      />
      <Tab.Screen
        name={ROUTES.library}
        component={LibraryScreen}
        options={{ title: t('common.tabs.library'), icon: 'compass' }}
      />
      <Tab.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings'), icon: 'settings' }}
      />
    </Tab.Navigator>
  );
}
