import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FloatingBarHeight } from '@/components/ui/clearance';
import { Glass } from '@/components/ui/glass';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-layout';
import { palacesQuery } from '@/lib/api/queries';
import { OverviewScreen } from '@/screens/palace/OverviewScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { RecordScreen } from '@/screens/record/RecordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Palace: Landmark, People: Users, Record: Mic, Settings };
const ONE_ROW_FROM_PX = 355;

function TabButton({
  name,
  isChosen,
  onPress,
}: {
  name: keyof TabRoutes;
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isCramped = useTextWidth() < ONE_ROW_FROM_PX;
  return (
    <Pressable
      role="tab"
      aria-selected={isChosen}
      onPress={onPress}
      className={`min-h-14 grow items-center rounded-card py-1 active:opacity-70 ${
        isCramped ? 'min-w-[45%]' : ''
      }`}
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${
          isChosen ? 'bg-primary' : ''
        }`}
      >
        <Icon of={ICONS[name]} tone={isChosen ? 'inverse' : 'foreground'} size={22} />
      </View>
      <Text size="label">{t(`tabs.${name}`)}</Text>
    </Pressable>
  );
}

function TabBar({
  state,
  navigation,
  insets,
  onHeight,
}: BottomTabBarProps & { onHeight: (height: number) => void }): ReactElement | null {
  const { data: palaces } = useQuery(palacesQuery);
  // Create Palace has the screen to itself.
  if (state.routes[state.index].name === 'Palace' && !palaces?.length) return null;
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
      className="absolute inset-x-0 bottom-0 items-center px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Glass solid role="tablist" className="w-full max-w-dialog flex-row flex-wrap p-1">
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name as keyof TabRoutes}
            isChosen={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Glass>
    </View>
  );
}

export function Tabs(): ReactElement {
  const [barHeight, setBarHeight] = useState(0);
  const renderBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} onHeight={setBarHeight} />,
    [],
  );
  return (
    <FloatingBarHeight value={barHeight}>
      <Tab.Navigator
        tabBar={renderBar}
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Palace" component={OverviewScreen} />
        <Tab.Screen name="People" component={PeopleScreen} />
        <Tab.Screen name="Record" component={RecordScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </FloatingBarHeight>
  );
}
