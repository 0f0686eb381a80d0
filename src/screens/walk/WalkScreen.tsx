import type { Stop } from '@palace/scene/protocol';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { lazy, type ReactElement, Suspense, useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ArrangeDialog, ArrangerHandle } from '@/components/arranging/Arranger';
import { QueueStatus } from '@/components/queue/QueueStatus';
import { Unloaded, Waiting } from '@/components/ui/states';
import { Tinted } from '@/components/ui/tinted';
import { MovingHint } from '@/components/walk/MovingHint';
import { RoomsDialog } from '@/components/walk/RoomsDialog';
import { SceneStage } from '@/components/walk/SceneStage';
import { SpaceList } from '@/components/walk/SpaceList';
import { WalkFooter } from '@/components/walk/WalkFooter';
import { WalkHeader } from '@/components/walk/WalkHeader';
import { useSceneHealth } from '@/hooks/use-scene-health';
import { useSpaces } from '@/hooks/use-spaces';
import { useUser } from '@/hooks/use-user';
import { useWalkActions } from '@/hooks/use-walk-actions';
import { useWalkLayout } from '@/hooks/use-walk-layout';
import { mayArrange } from '@/lib/palace/sites';
import { Director } from '@/lib/walk/director';
import { rememberFocus } from '@/platform/page';
import { setChosen, toggleChosen, useArranging } from '@/stores/arranging';
import { usePreferences } from '@/stores/preferences';
import { stopTour, useWalk } from '@/stores/walk';

const BuildDialog = lazy(async () => ({
  default: (await import('@/components/palace/BuildDialog')).BuildDialog,
}));
const Arranger = lazy(async () => ({
  default: (await import('@/components/arranging/Arranger')).Arranger,
}));

interface Props {
  spaceId: string;
  /** False under another screen, where it waits at the same spot. */
  isOnTop: boolean;
  fixedResolution: boolean;
}

export function WalkScreen({ spaceId, isOnTop, fixedResolution }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [director] = useState(() => new Director());
  const [dialog, setDialog] = useState<'rooms' | 'add' | ArrangeDialog>();
  const { site, visit, error, retry, fetchAhead } = useSpaces(spaceId);
  const { goTo, goOut, leave, hang, ...actions } = useWalkActions(site, visit, () =>
    setDialog('add'),
  );
  const { life, fallback, handleFailure, tryAgain } = useSceneHealth();
  const { joystick, isNarrow, isShort, showsTools } = useWalkLayout();
  const showsList = usePreferences(preferences => preferences.prefersList) || !!fallback;
  const restoreFocus = useRef<() => void>(null);
  const arranger = useRef<ArrangerHandle>(null);
  const chosen = useArranging(arranging => arranging.chosen);
  const palaceId = site?.palace.id;

  useEffect(() => setDialog(undefined), [spaceId, isOnTop]);

  // Arranging lasts from room to room, but not beyond this walk in this palace.
  useEffect(() => () => setChosen(null), [palaceId]);

  useEffect(() => {
    if (!isOnTop || !showsList) return;
    director.passThrough(spaceId);
    useWalk.setState({ awaitedMemoryId: null });
    restoreFocus.current?.();
  }, [director, spaceId, isOnTop, showsList]);

  function choose(stop: Stop): void {
    // The arranger may still be on its way, and a first tap must not be lost.
    if (chosen && !arranger.current && stop.kind !== 'door') {
      const memory = visit?.memories.find(({ id }) => stop.kind === 'exhibit' && id === stop.id);
      if (site && memory && mayArrange(site.palace, memory, user.id)) toggleChosen(memory);
    } else if (!arranger.current?.take(stop)) actions.choose(stop);
  }

  function handleArrange(): void {
    stopTour();
    setDialog(undefined);
    setChosen([]);
  }

  const handleFind = (): void => navigation.navigate('Find');

  function handleChooseInList(stop: Stop): void {
    restoreFocus.current = rememberFocus();
    choose(stop);
  }

  function handleToggleList(): void {
    tryAgain();
    usePreferences.setState({ prefersList: !showsList });
  }

  function handleJump(targetId: string): void {
    setDialog(undefined);
    goTo(targetId);
  }

  function handleRooms(): void {
    stopTour();
    setDialog('rooms');
  }

  const canArrange =
    !chosen &&
    visit?.space.kind === 'room' &&
    visit.memories.some(memory => mayArrange(visit.site.palace, memory, user.id));
  const onArrange = canArrange ? handleArrange : undefined;
  const onVisitors =
    site?.room?.role === 'owner' && !site.room.isCorridor
      ? () => navigation.navigate('RoomAccess', { roomId: spaceId })
      : undefined;
  const arrangeBar = site && chosen && (
    <View pointerEvents="box-none" className={showsList ? 'p-3 pt-2' : 'pt-2'}>
      <Suspense>
        <Arranger
          ref={arranger}
          site={site}
          visit={visit}
          chosen={chosen}
          inList={showsList}
          dialog={dialog}
          onDialog={setDialog}
        />
      </Suspense>
    </View>
  );
  const header = site && (
    <WalkHeader
      site={site}
      showsList={showsList}
      onBack={goOut}
      onRooms={handleRooms}
      onToggleList={handleToggleList}
      onFind={handleFind}
      onArrange={showsList ? undefined : onArrange}
    />
  );
  const list = (
    <SafeAreaView className="flex-1 bg-background">
      <View className="z-10 p-3">{header}</View>
      {visit ? (
        <SpaceList
          visit={visit}
          reason={fallback && t(`walk.fallback.${fallback}`)}
          onChoose={handleChooseInList}
          onHang={hang && (() => hang())}
          onArrange={onArrange}
          onVisitors={onVisitors}
        />
      ) : (
        <Waiting />
      )}
      {arrangeBar || <QueueStatus solid className="items-center px-3 pb-3 pt-2" />}
    </SafeAreaView>
  );
  const scene = (
    <>
      <ErrorBoundary key={life} fallback={null} onError={() => handleFailure('load')}>
        <SceneStage
          director={director}
          visit={visit}
          active={isOnTop && !dialog}
          fixedResolution={fixedResolution}
          joystick={joystick}
          fetchAhead={fetchAhead}
          onChosen={choose}
          onFailed={handleFailure}
        />
      </ErrorBoundary>
      {site && (
        <SafeAreaView pointerEvents="box-none" className="flex-1">
          <View pointerEvents="box-none" className="flex-1 justify-between p-3">
            <View pointerEvents="box-none">
              {header}
              {arrangeBar || (
                <View pointerEvents="box-none">
                  <QueueStatus
                    terse={isShort || !(isNarrow || showsTools)}
                    className={isNarrow ? 'items-center pt-2' : 'absolute right-0 top-2 z-10'}
                  />
                  <MovingHint />
                </View>
              )}
            </View>
            <WalkFooter
              director={director}
              visit={visit}
              onChoose={choose}
              onHang={hang && (() => hang(useWalk.getState().facing))}
            />
          </View>
        </SafeAreaView>
      )}
    </>
  );

  return (
    <View
      aria-hidden={!isOnTop}
      className={clsx('absolute inset-0', isOnTop ? 'z-20' : 'z-0 web:invisible')}
    >
      {error ? (
        <Unloaded error={error} onRetry={retry} onLeave={leave} />
      ) : (
        <Tinted role="main" theme={site?.wing?.theme} className="flex-1">
          {showsList ? list : scene}
          {site && dialog === 'rooms' && (
            <RoomsDialog
              palace={site.palace}
              spaceId={spaceId}
              onJump={handleJump}
              onOverview={leave}
              onFind={handleFind}
              onArrange={onArrange}
              onVisitors={onVisitors}
              onClose={() => setDialog(undefined)}
            />
          )}
          {dialog === 'add' && (
            <Suspense>
              <BuildDialog
                job={{ verb: 'add-to', spaceId }}
                onClose={addedId => (addedId ? handleJump(addedId) : setDialog(undefined))}
              />
            </Suspense>
          )}
        </Tinted>
      )}
    </View>
  );
}
