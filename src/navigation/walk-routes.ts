import {
  type NavigationState,
  type Route,
  StackActions,
  type StackActionType,
} from '@react-navigation/native';

import { idOf, type Site } from '@/lib/palace/sites';
import { useWalk } from '@/stores/walk';

import type { StackRoutes } from './routes';

type WalkParams = Partial<StackRoutes['Room'] & StackRoutes['Hall']>;

/** The hall, corridor or room that a route stands for, if it is one. */
export function spaceIdOf(route: Route<string> | undefined): string | undefined {
  if (route?.name !== 'Room' && route?.name !== 'Hall') return undefined;
  const { roomId, palaceId } = route.params as WalkParams;
  return roomId ?? palaceId;
}

export const asksFixedResolution = (state: NavigationState): boolean =>
  state.routes.some(route => (route.params as WalkParams | undefined)?.resolution === 'fixed');

/** The space that going back would show. */
export const spaceIdBelow = (state: NavigationState): string | undefined =>
  spaceIdOf(state.routes[state.index - 1]);

/** Walking back the way one came unwinds the history, so that Back never leads in circles. */
export function walkTo(site: Site, state: NavigationState): StackActionType {
  if (spaceIdBelow(state) === idOf(site)) return StackActions.pop();
  return site.room
    ? StackActions.push('Room', { roomId: site.room.id })
    : StackActions.push('Hall', { palaceId: site.palace.id });
}

/** Leaves the top screen for the walk, to stand before this memory. */
export function showOnWall(
  memoryId: string | null,
  spaceId: string,
  state: NavigationState,
): StackActionType {
  useWalk.setState({ awaitedMemoryId: memoryId });
  return spaceIdBelow(state) === spaceId
    ? StackActions.pop()
    : StackActions.replace('Room', { roomId: spaceId });
}
