import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { queryClient } from '@/lib/api/query-client';
import { deviceCache } from '@/lib/offline/device-cache';
import { keepAddress, keepToken } from '@/platform/server';
import { useLink } from '@/stores/link';
import { usePreferences } from '@/stores/preferences';
import { useWalk } from '@/stores/walk';

import { App } from '../../App';
import { server } from './server';
import { bridge } from './web-view';

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** To 'background' or 'active'. */
export const moveApp = state =>
  act(async () => [...appStateListeners].forEach(listener => listener(state)));

configure({ asyncUtilTimeout: 60_000 });

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: SCREEN, screen: SCREEN });

// A real server answers when it likes, so not every update can be inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeAll(server.start);
afterAll(server.stop);

afterEach(async () => {
  cleanup();
  await queryClient.cancelQueries();
  queryClient.clear();
  await deviceCache.handTo(null);
  await keepToken(null);
  await AsyncStorage.clear();
  await keepAddress('');
  for (const store of [useLink, usePreferences, useWalk])
    store.setState(store.getInitialState(), true);
  Object.assign(bridge, { commands: [], views: [], current: null });
});

/** Starts the app, signed in as the owner if there is one, and by a link if there is one. */
export async function launch(owner?, path?) {
  if (owner) {
    await keepAddress(server.address);
    await keepToken(owner.token);
  }
  Linking.getInitialURL.mockResolvedValue(path ? server.address + path : null);
  render(<App />);
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function choosePhoto(bytes?) {
  const photo = await server.photo(bytes);
  launchImageLibrary.mockResolvedValueOnce({ assets: [photo] });
  await press(/Choose (a|another) photo/);
  // It is busy until the file has been looked at.
  await screen.findByRole('button', { name: 'Choose another photo', busy: false });
  return photo;
}

export const sceneSays = event => act(async () => bridge.current.emit(event));

/** Waits until the latest command of this type is like this one, and returns it. */
export function sceneIsTold(command) {
  return waitFor(() => {
    const latest = bridge.commands.findLast(each => each.type === command.type);
    expect(latest).toMatchObject(command);
    return latest;
  });
}

export const facing = id => ({ at: 'stop', stop: { kind: 'exhibit', id } });
