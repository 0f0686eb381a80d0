import type { Palace } from '@palace/domain';
import type { Stop } from '@palace/scene/protocol';
import { type NavigationState, StackActions, useNavigation } from '@react-navigation/native';

import { offerMemory } from '@/lib/api/memories';
import { palacesQuery } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/query-client';
import { findSite, idOf, mayHangIn, type Site, siteOutside } from '@/lib/palace/sites';
import { ADD_DOOR_ID } from '@/lib/walk/spaces';
import { walkTo } from '@/navigation/walk-routes';
import { stopTour } from '@/stores/walk';

import type { Visit } from './use-spaces';

interface WalkActions {
  goTo: (spaceId: string) => void;
  goOut: () => void;
  leave: () => void;
  /** Opens a memory, goes through a door, or hangs in an empty slot. */
  choose: (stop: Stop) => void;
  /** None where the visitor may not. With no stop, it takes the first free slot. */
  hang?: (at?: Stop | null) => void;
}

/** What the visitor can do, whether from the scene, its controls or the list. */
export function useWalkActions(
  site: Site | undefined,
  visit: Visit | undefined,
  onAddDoor: () => void,
): WalkActions {
  const navigation = useNavigation();
  const enter = (next: Site): void =>
    navigation.dispatch(state => walkTo(next, state as NavigationState));
  const leave = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Palace' }));

  function goTo(spaceId: string): void {
    // Read afresh, since the place may have been added a moment ago.
    const next = findSite(queryClient.getQueryData<Palace[]>(palacesQuery.queryKey) ?? [], spaceId);
    if (next && site && spaceId !== idOf(site)) enter(next);
  }

  function goOut(): void {
    const outside = site && siteOutside(site);
    if (outside) enter(outside);
    else leave();
  }

  function hang(at?: Stop | null): void {
    const wish = at?.kind === 'vacancy' && { slot: at.slot, ...(at.prompt && { idea: at.prompt }) };
    if (site?.room) navigation.navigate('AddMemory', { roomId: site.room.id, ...wish });
  }

  function choose(stop: Stop): void {
    stopTour();
    if (stop.kind === 'vacancy') return hang(stop);
    if (stop.kind === 'door') return stop.id === ADD_DOOR_ID ? onAddDoor() : goTo(stop.id);
    const memory = visit?.memories.find(({ id }) => id === stop.id);
    if (!memory) return;
    offerMemory(memory);
    navigation.navigate('Memory', { memoryId: memory.id });
  }

  return { goTo, goOut, leave, choose, hang: site && mayHangIn(site) ? hang : undefined };
}
