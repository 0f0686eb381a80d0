import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { certificateUrlAt, originOf, serverOfLink } from '@/lib/links';
import { connection, keepAddress, keepToken } from '@/platform/server';
import { useOtherServer } from '@/stores/link';

import { launch, press, sceneIsTold, type } from './support/phone';
import { newOwner, server } from './support/server';

const QUESTION = 'This link leads to the server below';
const realFetch = global.fetch;

afterEach(() => {
  global.fetch = realFetch;
  global.__DEV__ = true;
  useOtherServer.setState({}, true);
});

/** Only the test's own server can be reached. Returns every address that was asked for. */
function watchRequests() {
  const asked = [];
  global.fetch = (url, options) => {
    asked.push(String(url));
    return String(url).startsWith(`${server.address}/`)
      ? realFetch(url, options)
      : Promise.reject(new TypeError('Network request failed'));
  };
  return asked;
}

function arrive(url) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(async () => listener({ url }));
}

test.each([
  ['https://Palace.Example.com:443/app/rooms/1', 'https://palace.example.com'],
  ['memorypalace://192.168.1.9:4780/app/sign-in?token=a', 'https://192.168.1.9:4780'],
  ['https://palace.example.com@other.example/app/', null],
  ['content://palace.example.com/app/', null],
])('the link %s belongs to %s', (url, origin) => {
  expect(serverOfLink(url)).toBe(origin);
});

test('a release speaks TLS even to an address typed with http', () => {
  global.__DEV__ = false;
  expect(originOf('http://192.168.1.9:4780')).toBe('https://192.168.1.9:4780');
});

test('a token that outlived the app in the keychain signs nobody in', async () => {
  await keepAddress(server.address);
  await keepToken('of-the-last-owner');
  await AsyncStorage.clear();
  await keepAddress(server.address);
  expect((await connection()).headers).toBeNull();
});

test('a sign-in link opens a new app, once its reader agrees to the server', async () => {
  const { email, api } = await newOwner();
  const { token } = await server.mailAfter(() => api('POST', '/auth/magic-link', { email }));
  await launch(undefined, `/app/sign-in?token=${token}`);
  await screen.findByText(server.address.replace('http://', ''));
  expect((await connection()).address).toBe('');
  await press('Use this server');
  await press('Sign in');
  expect(await screen.findByRole('heading', { name: 'Our Family' })).toBeOnTheScreen();
});

test('a link that is ignored leaves the server as it was, and its token unsent', async () => {
  const asked = watchRequests();
  await keepAddress(server.address);
  await launch();
  await screen.findByLabelText('E-mail address');
  await arrive('memorypalace://other.example/app/sign-in?token=theirs');
  await press('Ignore the link');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.address);
  expect(asked.filter(url => /other\.example|verify/.test(url))).toEqual([]);
});

test('while signed in, a link of ours opens its room and another server’s changes nothing', async () => {
  const owner = await newOwner();
  const asked = watchRequests();
  await launch(owner);
  await screen.findByRole('heading', { name: 'Our Family' });

  await arrive(`memorypalace://other.example/app/rooms/${owner.room.id}`);
  await screen.findByText(/signed in at a different server/);
  expect(screen.queryByRole('button', { name: 'Use this server' })).toBeNull();

  await arrive(`${server.address}/app/rooms/${owner.room.id}`);
  await sceneIsTold({ type: 'show', space: { id: owner.room.id } });
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  expect(asked.filter(url => url.includes('other.example'))).toEqual([]);
});

test('a server at home that can’t be reached offers its certificate', async () => {
  watchRequests();
  await launch();
  await type('Server address', 'palace.local:4780');
  await type('E-mail address', 'anna@example.com');
  await press('Send me a sign-in link');
  await press('Get the certificate');
  expect(Linking.openURL).toHaveBeenCalledWith('https://palace.local:4780/certificate.crt');
  expect(certificateUrlAt('https://192.168.1.9:4780')).toMatch(/certificate\.crt$/);
  expect(certificateUrlAt('https://192.168.1.9.example.com')).toBeNull();
});
