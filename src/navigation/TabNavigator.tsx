import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BackupReminder } from '@/modules/backup-module/components/BackupReminder';
import { ExploreScreen } from '@/modules/explore-module/screens/ExploreScreen';
import { JournalScreen } from '@/modules/journal-module/screens/JournalScreen';
import { IdeasScreen } from '@/modules/place-module/screens/IdeasScreen';
import { PlacesScreen } from '@/modules/place-module/screens/PlacesScreen';
import { PreferencesScreen } from '@/modules/preferences-module/screens/PreferencesScreen';
import type { TabParams } from '@/types/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Places" component={PlacesTab} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Ideas" component={IdeasScreen} />
      <Tab.Screen name="Settings" component={PreferencesScreen} />
    </Tab.Navigator>
  );
}

function PlacesTab(): ReactElement {
  return <PlacesScreen reminder={<BackupReminder />} />;
}
