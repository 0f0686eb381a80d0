import { randomUUID } from 'node:crypto';

import { INTERVIEW_MAX_ANSWERS, NOTE_MAX_CHARS, SLOTS_PER_ROOM } from '@palace/domain';
import { expect, test } from 'vitest';

import { must } from './client';
import { answerSound, interviewIn } from './interviewing';
import { smallPhoto } from './photos';
import { describeRecording, finishConversions, voice } from './recordings';
import { databaseBytes } from './storage';
import { letIn, newUser } from './visitors';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const [photo, sound] = [await smallPhoto(), await answerSound];

test('beginning is repeatable, and interviews are listed by person', async () => {
  const home = await newOwner(server);
  const { owner } = home;
  const [oma, opa] = [await interviewIn(home), await interviewIn(home, { name: 'Opa' })];
  const input = { id: randomUUID(), personId: oma.person.id, topic: 'love' };
  const begun = must(await owner.post('/interviews', input));
  expect(begun).toMatchObject({ ...input, personName: 'Oma', status: 'in_progress', answers: [] });
  expect(must(await owner.post('/interviews', input))).toEqual(begun);

  const listed = async (query = '') =>
    must(await owner.get(`/interviews${query}`)).map(({ id }: any) => id);
  expect(await listed()).toEqual([input.id, opa.id, oma.id]);
  expect(await listed(`?personId=${oma.person.id}`)).toEqual([input.id, oma.id]);
  expect(must(await (await server.signIn()).get('/interviews'))).toEqual([]);
});

test('answers keep their order and what a request leaves out, and are sealed', async () => {
  const home = await newOwner(server);
  const { answer, record, path } = await interviewIn(home);
  const note = '<b>Zwartsluis</b>\nby the lock';
  must(await answer(4, { note, questionId: 'childhood-home' }));
  must(await answer(2));
  const id = await record(4);
  const { answers, answeredCount } = must(await home.owner.get(path));
  expect(answeredCount).toBe(1);
  expect(answers).toMatchObject([
    { position: 2, question: 'Why 2?', note: '', recording: null },
    { position: 4, questionId: 'childhood-home', note, recording: { id } },
  ]);
  expect((await databaseBytes(server.running.services)).includes('Zwartsluis')).toBe(false);
});

test('a recording is counted once however often it is sent, and plays everywhere', async () => {
  const home = await newOwner(server);
  const { owner, palace, bytes } = home;
  const { answer, path } = await interviewIn(home);
  const file = await voice('-c:a libopus -live 1 -f webm');
  const voiceUploadId = await owner.upload(palace.id, file, 'answer', 'voice');
  const send = async () => must(await answer(0, { voiceUploadId }));
  await Promise.all([send(), send()]);
  await finishConversions(server);
  expect((await send()).answers).toMatchObject([
    { recording: { id: voiceUploadId, status: 'ready' }, earlierRecordings: [] },
  ]);
  expect(await bytes()).toEqual({ used: file.length, reserved: 0 });

  const address = `${path}/recordings/${voiceUploadId}`;
  const whole = await owner.get(address);
  expect((await describeRecording(whole.bytes)).codecs).toEqual(['aac']);
  const part = await owner.get(address, { range: 'bytes=10-19' });
  expect([part.status, part.bytes]).toEqual([206, whole.bytes.subarray(10, 20)]);
  expect((await owner.get(`${address}?size=original`)).bytes).toEqual(file);
});

test('bad input is refused, and the answer stays as it was', async () => {
  const home = await newOwner(server);
  const { owner, palace } = home;
  const { answer, record, path, finish } = await interviewIn(home);
  must(await answer(0));
  expect(outcome(await finish())).toBe('400 invalid_input');
  const id = await record(0, { note: 'Kept' });
  await finishConversions(server);
  const before = must(await owner.get(path));

  const tooLong = 'a'.repeat(NOTE_MAX_CHARS + 1);
  expect(outcome(await answer(0, { note: tooLong }))).toBe('400 invalid_input');
  expect(outcome(await answer(0, { question: ' ' }))).toBe('400 invalid_input');
  expect(outcome(await answer(INTERVIEW_MAX_ANSWERS))).toBe('400 invalid_input');
  expect(outcome(await answer(1, { voiceUploadId: id }))).toBe('404 not_found');
  const voiceUploadId = await owner.upload(palace.id, photo);
  expect(outcome(await answer(0, { note: '', voiceUploadId }))).toBe('422 file_unsupported');
  expect(must(await owner.get(path))).toEqual(before);
});

test('ids from another palace are refused', async () => {
  const [home, other] = [await newOwner(server), await newOwner(server)];
  const { owner } = home;
  const second = await owner.createPalace('Second');
  const [ours, theirs] = [await interviewIn(home), await interviewIn(other)];
  const theirRecording = await theirs.record(0);
  must(await ours.answer(0, { note: 'Ours' }));
  const withUploadOf = async (sender: typeof owner, palaceId: string) =>
    ours.answer(0, { voiceUploadId: await sender.upload(palaceId, sound, 'answer', 'voice') });

  const replies = [
    await owner.post('/interviews', { personId: theirs.person.id, topic: 'work' }),
    await owner.post('/interviews', { id: theirs.id, personId: ours.person.id, topic: 'work' }),
    await owner.get(`/interviews?personId=${theirs.person.id}`),
    await withUploadOf(other.owner, other.palace.id),
    await ours.finish({ roomId: other.room.id }),
    await withUploadOf(owner, second.palace.id),
    await ours.finish({ roomId: second.room.id }),
    await ours.answer(0, { voiceUploadId: theirRecording }),
    await owner.get(`${ours.path}/recordings/${theirRecording}`),
  ];
  expect(replies.map(outcome)).toEqual([
    ...Array(5).fill('403 no_access'),
    ...Array(2).fill('403 not_allowed'),
    ...Array(2).fill('404 not_found'),
  ]);
});

test('finishing hangs one memory, however often it is asked', async () => {
  const home = await newOwner(server);
  const { owner, room, bytes } = home;
  const { answer, record, finish, person, path } = await interviewIn(home);
  const [last, first] = [await record(6), await record(0)];
  must(await answer(2, { note: 'Only typed' }));

  const edited = { story: 'We skated.', dateValue: '2020-05-01' };
  const [memory, twin] = (await Promise.all([finish(edited), finish(edited)])).map(must);
  expect(memory).toMatchObject({ ...edited, personIds: [person.id], answerCount: 2, width: 1600 });
  expect([twin, must(await finish())]).toEqual([memory, memory]);
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toEqual([memory]);
  expect(must(await owner.get(path))).toMatchObject({ status: 'done', memoryId: memory.id });
  expect(await bytes()).toEqual({ used: memory.mediaBytes + 2 * sound.length, reserved: 0 });
  expect((await owner.get(`/memories/${memory.id}/media?size=near`)).status).toBe(200);
  expect(must(await owner.get(`/memories/${memory.id}/answers`))).toEqual([
    { question: 'Why 0?', recording: expect.objectContaining({ id: first }) },
    { question: 'Why 6?', recording: expect.objectContaining({ id: last }) },
  ]);

  await record(2);
  expect(must(await owner.get(`/memories/${memory.id}`)).answerCount).toBe(3);
});

test('a visitor hears the answers, and gets no note, earlier recording or original', async () => {
  const home = await newOwner(server);
  const { owner, room } = home;
  const { answer, record, finish, path } = await interviewIn(home);
  const [earlier, played] = [await record(0), await record(0, { note: 'A secret' })];
  must(await answer(1, { question: 'What about that secret?', note: 'Another secret' }));
  const memory = `/memories/${must(await finish()).id}`;
  await finishConversions(server);
  const visitor = await newUser(server);
  const access = await letIn(owner, room, visitor, 'contributor');

  for (const address of [memory, `${memory}/answers`, '/interviews'])
    expect(JSON.stringify(must(await visitor.get(address)))).not.toMatch(/secret/);
  const addresses = [played, `${played}?size=original`, earlier].map(
    id => `${memory}/answers/${id}`,
  );
  const outcomes = () =>
    Promise.all([...addresses, path].map(async address => outcome(await visitor.get(address))));
  expect(await outcomes()).toEqual(['200', '403 not_allowed', '404 not_found', '404 not_found']);
  must(await owner.delete(`/access/${access.id}`));
  expect(await outcomes()).toEqual(Array(4).fill('403 no_access'));
});

test('a corridor or a full room refuses it, and nothing is used up', async () => {
  const home = await newOwner(server);
  const { owner, room, corridor, bytes } = home;
  const { answer, finish, path } = await interviewIn(home);
  must(await answer(0, { note: 'Kept' }));
  for (let slot = 0; slot < SLOTS_PER_ROOM; slot++) await owner.hang(room, { file: photo });
  const before = await bytes();
  expect(outcome(await finish())).toBe('409 room_full');
  expect(outcome(await finish({ roomId: corridor.id }))).toBe('403 not_allowed');
  expect(await bytes()).toEqual(before);
  expect(must(await owner.get(path)).status).toBe('in_progress');
});

test('the portrait becomes its picture, and deleting the person destroys nothing', async () => {
  const home = await newOwner(server);
  const { owner, palace, room } = home;
  const { width, height } = await owner.hang(room, { file: photo });
  const portraitUploadId = await owner.upload(palace.id, photo);
  const done = await interviewIn(home, { portraitUploadId });
  const open = await interviewIn(home, { name: 'Opa' });
  for (const { record } of [done, open]) await record(0);
  const memory = must(await done.finish());
  expect(memory).toMatchObject({ width, height });

  for (const { person } of [done, open]) must(await owner.delete(`/people/${person.id}`));
  expect((await owner.get(`/memories/${memory.id}/media?size=near`)).status).toBe(200);
  expect(must(await owner.get('/interviews'))).toMatchObject([
    { personId: null, personName: 'Opa', answeredCount: 1 },
    { personId: null, personName: 'Oma', answeredCount: 1 },
  ]);
  expect(must(await open.finish())).toMatchObject({ personIds: [], answerCount: 1 });
});
