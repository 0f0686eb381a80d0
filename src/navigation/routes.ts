import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Palace' | 'People' | 'Record' | 'Settings', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Hall: { palaceId: string; resolution?: string };
  /** A room or a corridor. */
  Room: { roomId: string; resolution?: string };
  Memory: { memoryId: string };
  /** From a corridor, the memory goes to a room of its wing. */
  AddMemory: { roomId: string; slot?: number; idea?: string };
  /** With `nextIds`, joined by commas, saving goes on to the first of those. */
  EditMemory: { memoryId: string; nextIds?: string };
  /** For someone who so far only visits. With no palace at all, the Overview shows it itself. */
  NewPalace: undefined;
  Find: undefined;
  Bin: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
  Export: { job?: string } | undefined;
  Verifier: { planId: string };
  Legacy: { palaceId?: string } | undefined;
  Interview: { interviewId: string };
  Invitation: { inviteId: string };
  RoomAccess: { roomId: string };
  Person: { personId: string };
  Waiting: undefined;
  /** With `batchId`, it shows how a shoebox that was started is getting on. */
  Shoebox: { roomId: string; batchId?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
