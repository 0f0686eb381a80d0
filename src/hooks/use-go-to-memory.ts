import type { Memory } from '@palace/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { usePreferences } from '@/stores/preferences';
import { useWalk } from '@/stores/walk';

/** Stands before a memory in its room or, for someone who walks by the list, opens it. */
export function useGoToMemory(): (memory: Pick<Memory, 'id' | 'roomId'>) => void {
  const navigation = useNavigation();
  return ({ id, roomId }) => {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (usePreferences.getState().prefersList)
      return navigation.dispatch(StackActions.push('Memory', { memoryId: id }));
    useWalk.setState({ awaitedMemoryId: id });
    navigation.dispatch(StackActions.push('Room', { roomId }));
  };
}
