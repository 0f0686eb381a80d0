import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { quarters } from '../server/test/photos';
import { launch, press } from './support/phone';
import { newOwner, server } from './support/server';

async function scan(year, fileName) {
  const photo = quarters().withExif({ IFD2: { DateTimeOriginal: `${year}:07:14 12:00:00` } });
  return { ...(await server.photo(await photo.jpeg().toBuffer())), fileName };
}

test('several from the library hang in date order, and then get one date and a person', async () => {
  const { api, room, ...owner } = await newOwner();
  const hung = () => api('GET', `/rooms/${room.id}/memories`);
  const assets = [
    await scan(1975, 'a.jpg'),
    await scan(1948, 'b.jpg'),
    await scan(1975, 'copy.jpg'),
    { uri: 'file:///still/in/the/cloud.jpg', fileName: 'cloud.jpg' },
  ];
  await launch(owner, `/app/rooms/${room.id}/add`);
  launchImageLibrary.mockResolvedValueOnce({ assets });
  await press('Choose a photo');
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 0 }),
  );
  for (const text of ['cloud.jpg', 'This device could not read it.', 'copy.jpg', /an exact copy/])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(await hung()).toEqual([]);

  await press('Hang 2 memories');
  await screen.findByText('2 memories are hung');
  expect(await hung()).toMatchObject([{ dateValue: '1948-07-14' }, { dateValue: '1975-07-14' }]);

  await press('Choose all');
  await press('Date');
  await press('Set this date');
  await screen.findByText('Please fill this in.');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(''), '1962'));
  await press('Set this date');
  await screen.findByText('Now dated 1962.');

  await api('POST', '/people', { palaceId: room.palaceId, name: 'Oma' });
  await press('Choose all');
  await press('People');
  await press('Add a person');
  await press('Oma');
  await press('Add these people');
  await screen.findByText('The people have been added.');
  const changed = { dateValue: '1962', people: [{ name: 'Oma' }] };
  expect(await hung()).toMatchObject([changed, changed]);
});
