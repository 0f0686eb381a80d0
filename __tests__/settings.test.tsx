import { loadText } from '@palace/locales';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { system } from 'react-native-notify-kit';
import { Passkey } from 'react-native-passkey';

import { billing } from '@/lib/billing/billing';
import { DAYS_AHEAD } from '@/lib/reminder/times';
import { authenticator } from '@/platform/passkeys';
import { keepAddress } from '@/platform/server';
import { usePreferences } from '@/stores/preferences';

import { choosePhoto, launch, press } from './support/phone';
import { newOwner } from './support/server';

const realFetch = global.fetch;

/** Noon, so that the reminder for this evening is still to come whenever the test runs. */
function atNoon() {
  const shiftMs = new Date().setHours(12, 0, 0, 0) - Date.now();
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + shiftMs);
}

afterEach(() => {
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
  global.fetch = realFetch;
  Object.assign(system, { status: -1, answer: 1 });
  system.pending.clear();
});

const pendingTimes = () =>
  [...system.pending.values()].map(({ trigger }) => new Date(trigger.timestamp));

test('the reminder comes only when asked for, at its hour, in the language, until signing out', async () => {
  atNoon();
  await launch(await newOwner(), '/app/settings');
  await screen.findByRole('switch', { name: 'Daily reminder', checked: false });
  expect([system.pending.size, system.status]).toEqual([0, -1]);
  await press('Daily reminder', 'switch');
  await press(/^Time of day, 10:00/);
  await press(/^(6:00\sPM|18:00)$/);
  await waitFor(() =>
    expect(pendingTimes().map(time => time.getHours())).toEqual(Array(DAYS_AHEAD).fill(18)),
  );

  await press('Language, English');
  await press('Nederlands');
  const { app: dutch } = await loadText('nl');
  await waitFor(() =>
    expect([...system.pending.values()].map(({ body }) => body)).toEqual(
      Array(DAYS_AHEAD).fill(dutch.reminder.body),
    ),
  );
  await press(dutch.settings.signOut);
  await waitFor(() => expect(system.pending.size).toBe(0));
  expect(usePreferences.getState().reminderHour).toBeNull();
});

test('a tap opens hanging, a waiting photo ends today’s reminder, and closing the app ends none', async () => {
  atNoon();
  system.status = 1;
  usePreferences.setState({ reminderHour: 18 });
  await system.onBackground({ type: 1 });
  await launch(await newOwner());
  await screen.findByText('Hang a memory');
  await waitFor(() => expect(system.pending.size).toBe(DAYS_AHEAD));
  const [, ...later] = pendingTimes();

  global.fetch = (url, options) =>
    String(url).includes('/media/')
      ? Promise.reject(new TypeError('Offline'))
      : realFetch(url, options);
  await choosePhoto();
  await press('Save');
  await waitFor(() => expect(pendingTimes()).toEqual(later));
  await act(async () => cleanup());
  expect(pendingTimes()).toEqual(later);
});

test('a denied permission is explained, and leaves the reminder off', async () => {
  system.answer = 0;
  await launch(await newOwner(), '/app/settings');
  await press('Daily reminder', 'switch');
  await screen.findByText(/may not send notifications/);
  await press('Open the settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(system.pending.size).toBe(0);
});

test('restoring finds the plan that the account has, and never takes it away', async () => {
  const owner = await newOwner();
  await launch(owner, '/app/settings');
  await press('Restore a purchase');
  await screen.findByText(/No earlier purchase was found/);
  await owner.api('POST', '/billing/receipts', { store: billing.store, plan: 'keeper' });
  await press('Restore a purchase');
  await screen.findByText(/You now have the Keeper plan/);
  expect((await owner.api('GET', '/me')).plan).toBe('keeper');
});

test('Welcome offers a passkey once the typed server vouches for the app', async () => {
  global.fetch = async url =>
    Response.json({
      relyingParty: 'a.example',
      phones: url.startsWith('https://a.example/') ? ['ios'] : [],
    });
  await launch();
  const offer = () => screen.queryByRole('button', { name: 'Sign in with a passkey' });
  const field = await screen.findByLabelText('Server address');
  expect(offer()).toBeNull();
  for (const [address, isOffered] of [
    ['a.example', true],
    ['b.example', false],
  ]) {
    await act(async () => fireEvent.changeText(field, address));
    await act(async () => fireEvent(field, 'endEditing'));
    await waitFor(() => expect(!!offer()).toBe(isOffered));
  }
});

test('the phone asks only for its own server’s passkey, and cancelling is no error', async () => {
  await keepAddress('https://palace.example.org:8443');
  Passkey.get.mockRejectedValueOnce({ error: 'UserCancelled' });
  expect(await authenticator.prove({ challenge: 'abc', rpId: 'other.example' })).toBe('cancelled');
  expect(Passkey.get).toHaveBeenCalledWith({ challenge: 'abc', rpId: 'palace.example.org' });
  Passkey.create.mockRejectedValueOnce({ error: 'CredentialAlreadyExists' });
  expect(await authenticator.make({ rp: {} })).toBe('passkey_exists');
});
