import { SLOTS_PER_ROOM } from '@palace/domain';
import type { LinkingOptions } from '@react-navigation/native';

import { useLink } from '@/stores/link';

import type { StackRoutes } from './routes';

/** Links reach the navigator as bare paths, whatever address they came under. */
const PREFIX = 'link://';

function parseSlot(text: string): number | undefined {
  return /^\d+$/.test(text) && Number(text) < SLOTS_PER_ROOM ? Number(text) : undefined;
}

/** A server refuses an address that holds a whole shoebox's ids. The route itself keeps them all. */
const MOST_IDS_IN_ADDRESS = 100;
const firstIds = (ids?: string): string => String(ids).split(',', MOST_IDS_IN_ADDRESS).join();

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [PREFIX],
  // These two serve the phone. On the web the navigator reads the address bar.
  getInitialURL: () => PREFIX + useLink.getState().path,
  subscribe: listener => useLink.subscribe(({ path }) => listener(PREFIX + path)),
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Palace: '', People: 'people', Record: 'record', Settings: 'settings' } },
      Hall: 'palaces/:palaceId/hall',
      Room: 'rooms/:roomId',
      AddMemory: { path: 'rooms/:roomId/add', parse: { slot: parseSlot } },
      Memory: 'memories/:memoryId',
      EditMemory: { path: 'memories/:memoryId/edit', stringify: { nextIds: firstIds } },
      NewPalace: 'new-palace',
      Find: 'find',
      Bin: 'deleted',
      Passkeys: 'passkeys',
      DeleteAccount: 'delete-account',
      Export: 'export',
      Verifier: 'verifying/:planId',
      Legacy: 'legacy',
      Interview: 'interviews/:interviewId',
      Invitation: 'invitations/:inviteId',
      RoomAccess: 'rooms/:roomId/access',
      Person: 'people/:personId',
      Waiting: 'waiting',
      Shoebox: 'rooms/:roomId/shoebox',
    },
  },
};
