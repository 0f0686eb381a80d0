import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Landmark from 'lucide-react-native/icons/landmark';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Glass, GlassButton } from '@/components/ui/glass';
import { OverviewScreen } from '@/screens/palace/OverviewScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { RecordScreen } from '@/screens/record/RecordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Palace: Landmark, People: Users, Record: Mic, Settings };

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView
      role="navigation"
      edges={['bottom', 'left', 'right']}
      className="border-t border-border bg-background"
    >
      <View className="items-center p-2">
        <Glass role="tablist" className="w-full max-w-dialog flex-row flex-wrap p-1">
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const isChosen = index === state.index;
            return (
              <GlassButton
                key={name}
                role="tab"
                aria-selected={isChosen}
                icon={ICONS[name]}
                label={t(`tabs.${name}`)}
                emphasis={isChosen ? 'filled' : undefined}
                onPress={() => navigation.navigate(name)}
                className="grow px-0.5"
              />
            );
          })}
        </Glass>
      </View>
    </SafeAreaView>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Palace" component={OverviewScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
