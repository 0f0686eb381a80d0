import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';

import { queryClient } from '@/lib/api/query-client';
import { keepAddress } from '@/platform/server';

import { launch, press, sceneIsTold, type } from './support/phone';
import { newOwner, server } from './support/server';

async function askForMail(email) {
  await type('Server address', `${server.address}/app/`);
  await type('E-mail address', email);
  return server.mailAfter(() => press('Send me a sign-in link'));
}

test('a newcomer signs in by code, creates a palace and stands in its empty first room', async () => {
  await launch();
  const { code } = await askForMail(' Anna@Example.com ');
  expect(
    await screen.findByText(/code for anna@example.com are in the terminal/),
  ).toBeOnTheScreen();
  await type('Six-digit code', code.startsWith('0') ? '111111' : '000000');
  await press('Sign in');
  expect(await screen.findByText(/This code or link is wrong/)).toBeOnTheScreen();
  await type('Six-digit code', code);
  await press('Sign in');

  await press('Create palace');
  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  await type('Palace name', 'Our Family');
  await press(/^Travels/, 'radio');
  await press('Create palace');
  await sceneIsTold({
    type: 'show',
    space: {
      kind: 'room',
      theme: 'travels',
      title: 'Summer holidays',
      exhibits: [],
      canHang: true,
    },
    arrival: { at: 'entrance' },
  });

  const { password: token } = await Keychain.getGenericPassword();
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(token).toBeTruthy();
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('a link to a room is opened once its reader has signed in', async () => {
  const { email, room } = await newOwner();
  await keepAddress(server.address);
  await launch(undefined, `/app/rooms/${room.id}`);
  await type('Six-digit code', (await askForMail(email)).code);
  await press('Sign in');
  await sceneIsTold({ type: 'show', space: { id: room.id } });
});

test('the link in the mail signs in with one press', async () => {
  const { email, api } = await newOwner();
  const { token } = await server.mailAfter(() => api('POST', '/auth/magic-link', { email }));
  await keepAddress(server.address);
  await launch(undefined, `/app/sign-in?token=${token}`);
  await press('Sign in');
  expect(await screen.findByText('Your palace is empty — hang your first photo')).toBeOnTheScreen();
});

test('a network error signs nobody out, and an ended session does', async () => {
  const owner = await newOwner();
  await launch(owner);
  await screen.findByRole('heading', { name: 'Our Family' });

  const network = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await act(() => queryClient.refetchQueries());
  network.mockRestore();
  expect(screen.getByRole('heading', { name: 'Our Family' })).toBeOnTheScreen();

  // Found first, since a request in the background may meet the ended session before this one does.
  await press('Rename the palace');
  const save = await screen.findByRole('button', { name: 'Save the name' });
  await owner.api('POST', '/auth/sign-out');
  await act(async () => fireEvent.press(save));
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await Keychain.getGenericPassword()).toBe(false);
});

test('Settings changes the name and the language, and signs out for good', async () => {
  const owner = await newOwner();
  await launch(owner);
  await press('Settings', 'tab');
  expect(await screen.findByText('0 MB of 1 GB used')).toBeOnTheScreen();
  await press(/^Your name/);
  await type('Your name', 'Anna');
  await press('Save the name');
  await screen.findByRole('button', { name: 'Your name, Anna' });
  await press(/^Language/);
  await press('Nederlands');
  expect(await screen.findByRole('tab', { name: 'Instellingen' })).toBeOnTheScreen();
  expect(await owner.api('GET', '/me')).toMatchObject({ displayName: 'Anna', locale: 'nl' });

  await press('Uitloggen');
  await screen.findByRole('button', { name: 'Stuur mij een inloglink' });
  await expect(owner.api('GET', '/me')).rejects.toThrow('signed_out');
  expect(queryClient.getQueryData(['palaces'])).toBeUndefined();
});
