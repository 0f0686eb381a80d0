import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HandoverWatch } from '@/components/legacy/HandoverWatch';
import { DropZone } from '@/components/shoebox/DropZone';
import { KeepsFocus } from '@/components/ui/focus';
import { Waiting } from '@/components/ui/states';
import { usePalette } from '@/components/ui/tinted';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useWatchingAccess } from '@/hooks/use-watching-access';
import { MemoryScreen } from '@/screens/memory/MemoryScreen';
import { WalkScreen } from '@/screens/walk/WalkScreen';

import { linking } from './linking';
import type { StackRoutes } from './routes';
import { asksFixedResolution, spaceIdOf } from './walk-routes';

// Links open the walk and a memory, so those come with the app. The rest is fetched when needed.
const Tabs = lazy(async () => ({ default: (await import('./Tabs')).Tabs }));

const AddMemory = lazy(async () => ({
  default: (await import('@/screens/memory/AddMemoryScreen')).AddMemoryScreen,
}));
const EditMemory = lazy(async () => ({
  default: (await import('@/screens/memory/EditMemoryScreen')).EditMemoryScreen,
}));
const NewPalace = lazy(async () => ({
  default: (await import('@/screens/palace/CreatePalaceScreen')).CreatePalaceScreen,
}));
const Find = lazy(async () => ({
  default: (await import('@/screens/arranging/FindScreen')).FindScreen,
}));
const Bin = lazy(async () => ({
  default: (await import('@/screens/arranging/BinScreen')).BinScreen,
}));
const Shoebox = lazy(async () => ({
  default: (await import('@/screens/shoebox/ShoeboxScreen')).ShoeboxScreen,
}));
const WaitingList = lazy(async () => ({
  default: (await import('@/screens/queue/WaitingScreen')).WaitingScreen,
}));
const Person = lazy(async () => ({
  default: (await import('@/screens/people/PersonScreen')).PersonScreen,
}));
const RoomAccess = lazy(async () => ({
  default: (await import('@/screens/sharing/RoomAccessScreen')).RoomAccessScreen,
}));
const Invitation = lazy(async () => ({
  default: (await import('@/screens/sharing/InvitationScreen')).InvitationScreen,
}));
const Interview = lazy(async () => ({
  default: (await import('@/screens/record/InterviewScreen')).InterviewScreen,
}));
const Legacy = lazy(async () => ({
  default: (await import('@/screens/legacy/LegacyScreen')).LegacyScreen,
}));
const Verifier = lazy(async () => ({
  default: (await import('@/screens/legacy/VerifierScreen')).VerifierScreen,
}));
const Export = lazy(async () => ({
  default: (await import('@/screens/export/ExportScreen')).ExportScreen,
}));
const DeleteAccount = lazy(async () => ({
  default: (await import('@/screens/deletion/DeleteAccountScreen')).DeleteAccountScreen,
}));
const Passkeys = lazy(async () => ({
  default: (await import('@/screens/passkeys/PasskeysScreen')).PasskeysScreen,
}));

const Stack = createNativeStackNavigator<StackRoutes>();

/** The tabs lie under every linked screen, where they should cost nothing until they are seen. */
function TabsOnceSeen(): ReactElement | null {
  const isFocused = useIsFocused();
  const [wasSeen, setWasSeen] = useState(false);
  if (isFocused && !wasSeen) setWasSeen(true);
  return wasSeen ? <Tabs /> : null;
}

/** A hall's or a room's route only holds its place in the history. */
const PlaceHolder = (): null => null;

/**
 * Every space has a route, which gives it an address and makes Back work. But one walk is drawn
 * for all of them, beside the stack, so that its scene outlives each door and each screen on top.
 */
function withWalk({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const spaceId = state.routes.map(spaceIdOf).filter(Boolean).pop();
  const isWalking = spaceIdOf(state.routes[state.index]) !== undefined;
  return (
    <View className="flex-1">
      <View aria-hidden={isWalking} className="z-10 flex-1">
        {children}
      </View>
      {spaceId && (
        <WalkScreen
          spaceId={spaceId}
          isOnTop={isWalking}
          fixedResolution={asksFixedResolution(state)}
        />
      )}
      <DropZone state={state} />
    </View>
  );
}

function withScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeepsFocus>
      <Suspense fallback={<Waiting />}>{children}</Suspense>
    </KeepsFocus>
  );
}

export function RootStack(): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'fade';
  useWatchingAccess();
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      // No names here: titles stay in the browser's history after signing out.
      documentTitle={{ formatter: () => t('common.product') }}
    >
      <Stack.Navigator
        layout={withWalk}
        screenLayout={withScreenFrame}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabsOnceSeen} />
        <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
          <Stack.Screen name="Hall" component={PlaceHolder} />
          <Stack.Screen name="Room" component={PlaceHolder} />
        </Stack.Group>
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Screen name="AddMemory" component={AddMemory} />
        <Stack.Screen name="EditMemory" component={EditMemory} />
        <Stack.Screen name="NewPalace" component={NewPalace} />
        <Stack.Screen name="Find" component={Find} />
        <Stack.Screen name="Bin" component={Bin} />
        <Stack.Screen name="Shoebox" component={Shoebox} />
        <Stack.Screen name="Waiting" component={WaitingList} />
        <Stack.Screen name="Person" component={Person} />
        <Stack.Screen name="RoomAccess" component={RoomAccess} />
        <Stack.Screen name="Invitation" component={Invitation} />
        <Stack.Screen name="Interview" component={Interview} />
        <Stack.Screen name="Legacy" component={Legacy} />
        <Stack.Screen name="Verifier" component={Verifier} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
        <Stack.Screen name="Passkeys" component={Passkeys} />
      </Stack.Navigator>
      <HandoverWatch />
    </NavigationContainer>
  );
}
