import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { must } from './client';
import { interviewIn } from './interviewing';
import { furnished, stateOf, thingsBy } from './route-rows/home';
import { letIn } from './visitors';
import { outcome, serverForFile } from './with-server';

const server = await serverForFile();

test.each(['stranger', 'contributor'])(
  'ids from another palace are refused wherever they can be sent, from a %s there',
  async role => {
    const [ours, theirs] = [await furnished(server), await furnished(server)];
    const { owner, room, memory, palace } = ours;
    const [ourTalk, theirTalk] = [await interviewIn(ours), await interviewIn(theirs)];
    const [ourAnna, theirAnna] = [ourTalk.person.id, theirTalk.person.id];
    must(await ourTalk.answer(0, { note: 'By the canal.' }));
    const theirTake = await theirTalk.record(0);
    // The second time, the caller may use these ids, only not here.
    if (role === 'contributor') await letIn(theirs.owner, theirs.room, owner, role);
    const foreign = role === 'stranger' ? theirs : await thingsBy(owner, theirs.room);
    const { uploadId } = foreign;
    const roomId = theirs.room.id;
    const memoryIds = [memory.id, foreign.memory.id];
    const hang = (fields: object) =>
      owner.post('/memories', { roomId: room.id, uploadId: ours.uploadId, ...fields });
    const edit = (fields: object) =>
      owner.patch(`/memories/${memory.id}`, { version: 1, ...fields });
    const before = [await stateOf(ours), await stateOf(theirs)];

    const replies = [
      await hang({ uploadId }),
      await hang({ voiceUploadId: uploadId }),
      await hang({ roomId }),
      await hang({ personIds: [theirAnna] }),
      await hang({ newPeople: [{ id: theirAnna, name: 'Anna' }] }),
      await edit({ uploadId }),
      await edit({ voiceUploadId: uploadId }),
      await edit({ personIds: [theirAnna] }),
      await owner.post('/memories/move', { memoryIds: [memory.id], roomId }),
      await owner.post('/memories/move', { memoryIds, roomId: room.id }),
      await owner.post('/memories/swap', { memoryIds }),
      await owner.post('/memories/form', { memoryIds, displayForm: 'orb' }),
      await owner.post('/memories/date', { memoryIds, dateValue: '1962' }),
      await owner.post('/memories/tag', { memoryIds, personIds: [ourAnna] }),
      await owner.post('/memories/tag', { memoryIds: [memory.id], personIds: [theirAnna] }),
      await owner.post(`/deleted-memories/${ours.deleted.id}/restore`, { roomId }),
      await owner.post('/people', { palaceId: palace.id, name: 'Anna', id: theirAnna }),
      await owner.post('/people', { palaceId: palace.id, name: 'Bo', portraitUploadId: uploadId }),
      await owner.patch(`/people/${ourAnna}`, { portraitUploadId: uploadId }),
      await ourTalk.answer(0, { voiceUploadId: uploadId }),
      await ourTalk.finish({ roomId }),
      await owner.post('/access', { roomId, role: 'viewer' }),
      await owner.post('/rooms', { wingId: theirs.wing.id, title: 'Mine' }),
    ];
    expect(replies.map(reply => reply.status)).toEqual(replies.map(() => 403));
    const ofHidden = [
      await owner.post('/relations', {
        fromPersonId: ourAnna,
        toPersonId: theirAnna,
        kind: 'friend',
      }),
      await owner.post('/interviews', { personId: theirAnna, topic: 'work' }),
      await owner.post('/interviews', { id: theirTalk.id, personId: ourAnna, topic: 'work' }),
      await owner.get(`/interviews?personId=${theirAnna}`),
    ];
    const hidden = role === 'stranger' ? '403 no_access' : '404 not_found';
    expect(ofHidden.map(outcome)).toEqual(ofHidden.map(() => hidden));
    for (const reply of [
      await ourTalk.answer(0, { voiceUploadId: theirTake }),
      await owner.get(`${ourTalk.path}/recordings/${theirTake}`),
      await owner.get(`/memories/${memory.id}/answers/${theirTake}`),
    ])
      expect(outcome(reply)).toBe('404 not_found');
    expect(outcome(await hang({ id: theirs.deleted.id, uploadId: randomUUID() }))).toBe(
      '404 not_found',
    );
    if (role === 'stranger')
      expect(outcome(await hang({ id: memoryIds[1] }))).toBe('403 no_access');
    expect([await stateOf(ours), await stateOf(theirs)]).toEqual(before);
  },
);
