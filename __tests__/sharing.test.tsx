import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';

import { queryClient } from '@/lib/api/query-client';

import { choosePhoto, launch, press, sceneIsTold, type } from './support/phone';
import { newOwner, newPerson } from './support/server';

const invite = (owner, { email }, role, roomId = owner.room.id) =>
  owner.api('POST', '/access', { roomId, email, role });

const addRoom = (owner, title) => owner.api('POST', '/rooms', { wingId: owner.room.wingId, title });

async function admit(owner, role) {
  const visitor = await newPerson();
  const access = await invite(owner, visitor, role);
  await visitor.api('POST', `/invites/${access.token}/accept`);
  return { visitor, access };
}

const roomTitlesOf = async person =>
  (await person.api('GET', '/palaces'))
    .flatMap(({ wings }) => wings.flatMap(({ rooms }) => rooms.slice(1)))
    .map(({ title }) => title);

test('the owner invites, shares the link, changes the role, and withdraws after a question', async () => {
  const owner = await newOwner();
  const list = () => owner.api('GET', `/rooms/${owner.room.id}/access`);
  await launch(owner);
  await press('Visitors of Grandparents');
  await type('Their e-mail address', 'ben');
  await press('Send the invitation');
  await screen.findByText(/Type a whole e-mail address/);
  await type('Their e-mail address', owner.email);
  await press('Send the invitation');
  await screen.findByText(/That is you/);

  await type('Their e-mail address', 'ben@example.org');
  await press('Send the invitation');
  await screen.findByText(/only printed in its terminal/);
  await press('Share the link');
  const [{ link }] = await list();
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: link }));

  await press('Close');
  await press(/^ben@example.org, Viewer · Invited, until /);
  const [, inDialog] = screen.getAllByRole('radio', { name: /^Contributor/ });
  await act(async () => fireEvent.press(inDialog));
  await waitFor(async () => expect(await list()).toMatchObject([{ role: 'contributor' }]));
  await press('Withdraw the invitation');
  await screen.findByText('Its link stops working at once.');
  expect(await list()).toHaveLength(1);
  await press('Withdraw the invitation');
  await screen.findByText('The invitation is withdrawn.');
  expect(await list()).toEqual([]);

  await press('Show a QR code');
  expect(await screen.findByRole('img', { name: 'QR code' })).toBeOnTheScreen();
});

test('invitations open one after another, before Create Palace, and a palace’s can be accepted at once', async () => {
  const [first, second, visitor] = [await newOwner(), await newOwner(), await newPerson()];
  await invite(first, visitor, 'viewer');
  const letters = await addRoom(second, 'Letters');
  await invite(second, visitor, 'viewer', letters.id);
  await invite(second, visitor, 'contributor', (await addRoom(second, 'Boats')).id);
  await launch(visitor);

  await screen.findByText(`${first.email} invites you to walk among their memories.`);
  await press('Decline');
  await screen.findByText('You are also invited to: Boats.');
  await type('Your name (optional)', 'Ben');
  await press('Accept all these rooms');
  await sceneIsTold({ type: 'show', space: { id: letters.id, canHang: false } });
  expect(await roomTitlesOf(visitor)).toEqual(['Letters', 'Boats']);
  expect(await visitor.api('GET', '/me')).toMatchObject({ displayName: 'Ben' });
});

test('one that is put off, or that comes later, waits on the Overview; a palace can still be made', async () => {
  const [owner, later, visitor] = [await newOwner(), await newOwner(), await newPerson()];
  await invite(owner, visitor, 'viewer');
  await launch(visitor);
  await screen.findByText('You are invited');
  await press('Back');
  await invite(later, visitor, 'viewer');
  await act(() => queryClient.invalidateQueries());
  await screen.findByRole('button', { name: new RegExp(`^Invitation from ${later.email}`) });
  expect(screen.queryByText('You are invited')).not.toBeOnTheScreen();

  await press('Create a palace of your own');
  await type('Palace name', 'Ben’s');
  await press('Create palace');
  await sceneIsTold({ type: 'show', space: { canHang: true } });
});

test('a visitor leaves a room after a question', async () => {
  const { visitor } = await admit(await newOwner(), 'viewer');
  await launch(visitor);
  await press('Leave the room Grandparents');
  await press('Leave the room');
  await screen.findByText(/Only visiting\?/);
  expect(await roomTitlesOf(visitor)).toEqual([]);
});

test('what a contributor saves after being removed is held, with its reason and its file', async () => {
  const owner = await newOwner();
  const { visitor, access } = await admit(owner, 'contributor');
  await launch(visitor, `/app/rooms/${owner.room.id}/add`);
  await choosePhoto();
  await type('Title', 'The pier');
  await owner.api('DELETE', `/access/${access.id}`);
  await press('Save');
  await screen.findByText('This door is closed');
  await press('Go to the overview');
  await press('1 needs your attention');
  await screen.findByText('The pier');
  expect(screen.getByText(/it has not been shared with you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save the file to this device' })).toBeOnTheScreen();
});

test('hanging in a shared room says who will see it', async () => {
  const owner = await newOwner();
  const { visitor } = await admit(owner, 'viewer');
  await launch(owner, `/app/rooms/${owner.room.id}/add`);
  expect(
    await screen.findByText(`What hangs in “Grandparents” can be seen by: ${visitor.email}.`),
  ).toBeOnTheScreen();
});
