import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { launch, press, type } from './support/phone';
import { newOwner, server } from './support/server';

const addPerson = (owner, name, fields = {}) =>
  owner.api('POST', '/people', { palaceId: owner.palace.id, name, ...fields });
const hasButton = name => !!screen.queryByRole('button', { name });

test('the picker offers the person who has the typed name, and adds only a new one', async () => {
  const owner = await newOwner();
  for (let n = 0; n < 110; n++) await addPerson(owner, `Cousin ${n}`);
  await addPerson(owner, 'Zoë');
  const { id } = await owner.hang({
    title: 'The lake',
    personIds: [(await addPerson(owner, 'Ben')).id],
  });
  await launch(owner, `/app/memories/${id}/edit`);
  await press('Remove Ben');
  await press('Add a person');
  await type('Name', ' ZOË');
  await screen.findByRole('button', { name: 'Zoë' });
  expect(hasButton(/Someone new/)).toBe(false);
  await press('Zoë');
  await press('Add a person');
  await type('Name', 'Anna');
  await press(/^Add “Anna”/);
  await press('Save');

  await press('All memories of Anna');
  await screen.findByRole('button', { name: /^The lake/ });
  const { people } = await owner.api('GET', `/memories/${id}`);
  expect(people.map(each => each.name)).toEqual(['Anna', 'Zoë']);
});

test('a person is added with years and a portrait, shows in the tree, and is deleted', async () => {
  const owner = await newOwner();
  await launch(owner, '/app/people');
  await press('Add a person');
  await type('Name', 'Oma');
  await type('Year of birth', '1901');
  await type('Year of death', '1888');
  const photo = await server.photo();
  launchImageLibrary.mockResolvedValueOnce({ assets: [photo] });
  await press('Choose a portrait');
  await screen.findByRole('button', { name: 'Remove the portrait' });
  await press('Save');
  await screen.findByText('This is before the year of birth.');
  await type('Year of death', ' 1988');
  await press('Close');
  await press('Keep writing');
  await press('Save');
  await screen.findByText('Family and friends');
  expect((await owner.api('GET', '/me')).storageUsedBytes).toBe(photo.fileSize);

  await press('Back');
  const frame = await screen.findByTestId('tree-frame');
  const layout = { width: 390, height: 560 };
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout } }));
  await press('Oma, 1901 – 1988');
  await press('Delete');
  await press('Delete this person');
  await screen.findByText('Who belongs in your story?');
  expect((await owner.api('GET', '/me')).storageUsedBytes).toBe(0);
});

test('each palace has its own people, and a link is removed after a question', async () => {
  const owner = await newOwner();
  const { id: palaceId } = await owner.api('POST', '/palaces', { name: 'Second', theme: 'home' });
  await addPerson(owner, 'Anna');
  const [ben, cleo] = [
    await addPerson(owner, 'Ben', { palaceId }),
    await addPerson(owner, 'Cleo', { palaceId }),
  ];
  await owner.api('POST', '/relations', {
    fromPersonId: ben.id,
    kind: 'parent',
    toPersonId: cleo.id,
  });
  await launch(owner, '/app/people');
  await press('List', 'radio');
  await screen.findByRole('button', { name: 'Anna' });
  expect(hasButton('Ben')).toBe(false);
  await press(/Choose a palace$/);
  await press('Second');
  await press('Ben');
  await screen.findByRole('button', { name: 'Cleo, Child' });
  await press('Remove the link with Cleo');
  await press('Remove the link');
  await waitFor(() => expect(hasButton('Cleo, Child')).toBe(false));
  expect(await owner.api('GET', '/relations')).toEqual([]);
});
