import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import Landmark from 'lucide-react-native/icons/landmark';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FloatingBarHeight } from '@/components/ui/clearance';
import { Glass } from '@/components/ui/glass';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOpeningInvitations } from '@/hooks/use-invitations';
import { useIsCramped } from '@/hooks/use-layout';
import { useReceipts } from '@/hooks/use-receipts';
import { palacesQuery } from '@/lib/api/queries';
import { verificationsQuery } from '@/lib/legacy/plans';
import { invitationsQuery } from '@/lib/sharing/invitations';
import { spaceKeyProps } from '@/platform/page';
import { OverviewScreen } from '@/screens/palace/OverviewScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { RecordScreen } from '@/screens/record/RecordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Palace: Landmark, People: Users, Record: Mic, Settings };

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
  const isCramped = useIsCramped();
  return (
    <Pressable
      role="tab"
      aria-selected={isChosen}
      onPress={onPress}
      {...spaceKeyProps(onPress)}
      className={clsx(
        'grow items-center justify-center rounded-card py-1 active:opacity-70',
        isCramped ? ['min-h-12 min-w-[34%] px-1', isChosen && 'bg-primary'] : 'min-h-14',
      )}
    >
      {!isCramped && (
        <View
          className={clsx(
            'h-8 w-14 items-center justify-center rounded-full',
            isChosen && 'bg-primary',
          )}
        >
          <Icon of={ICONS[name]} tone={isChosen ? 'inverse' : 'foreground'} size={22} />
        </View>
      )}
      <Text size="label" tone={isCramped && isChosen ? 'inverse' : 'foreground'}>
        {t(`tabs.${name}`)}
      </Text>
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
  const { data: invitations } = useQuery(invitationsQuery);
  const { data: verifications } = useQuery(verificationsQuery);
  const isCramped = useIsCramped();
  const isEmpty = !palaces?.length && !invitations?.length && !verifications?.length;
  // Create Palace has the screen to itself.
  if (state.routes[state.index].name === 'Palace' && isEmpty) return null;
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
      className={clsx('absolute inset-x-0 bottom-0 items-center', isCramped ? 'px-1' : 'px-2')}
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

/** In a browser the other tabs stay in the page, where the Tab key would still reach them. */
function HiddenWhenAway({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

const withHiding = ({ children }: { children: ReactNode }): ReactElement => (
  <HiddenWhenAway>{children}</HiddenWhenAway>
);

export function Tabs(): ReactElement {
  useReceipts();
  useOpeningInvitations();
  const [barHeight, setBarHeight] = useState(0);
  const renderBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} onHeight={setBarHeight} />,
    [],
  );
  return (
    <FloatingBarHeight value={barHeight}>
      <Tab.Navigator
        tabBar={renderBar}
        screenLayout={withHiding}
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
