import { must } from '../client';
import { becomeKeeper, interviewIn } from '../interviewing';
import type { Call, Home, Rows } from './home';

async function answered(h: Home) {
  const interview = await interviewIn(h);
  must(await interview.answer(0, { note: 'By the canal.' }));
  return interview;
}

async function finished(h: Home) {
  const interview = await interviewIn(h);
  const recordingId = await interview.record(0);
  return { recordingId, answers: `/memories/${must(await interview.finish()).id}/answers` };
}

const onDeleted =
  (verb: string): Call =>
  async h => {
    const { path } = await interviewIn(h);
    must(await h.owner.delete(path));
    return [`${path}/${verb}`];
  };

const asKeeper =
  (verb: string): Call =>
  async h => {
    await becomeKeeper(h);
    return [`${(await answered(h)).path}/${verb}`, { position: 0 }];
  };

export const interviews: Rows = {
  owned: {
    'GET /interviews': h => [`/interviews?palaceId=${h.palace.id}`],
    'POST /interviews': async h => [
      '/interviews',
      { personId: (await interviewIn(h)).person.id, topic: 'work' },
    ],
    'GET /interviews/:id': async h => [(await answered(h)).path],
    'DELETE /interviews/:id': async h => [(await answered(h)).path],
    'PUT /interviews/:id/answers/:position': async h => [
      `${(await answered(h)).path}/answers/0`,
      { question: 'Where?', note: '' },
    ],
    'GET /interviews/:id/recordings/:recordingId': async h => {
      const { path, record } = await interviewIn(h);
      return [`${path}/recordings/${await record(0)}`];
    },
    'POST /interviews/:id/finish': async h => [
      `${(await answered(h)).path}/finish`,
      { roomId: h.room.id, title: 'Oma' },
    ],
    'POST /interviews/:id/restore': onDeleted('restore'),
    'POST /interviews/:id/erase': onDeleted('erase'),
    'POST /interviews/:id/follow-up': asKeeper('follow-up'),
    'POST /interviews/:id/draft': asKeeper('draft'),
  },
  seen: {
    'GET /memories/:id/answers': async h => [(await finished(h)).answers],
    'GET /memories/:id/answers/:recordingId': async h => {
      const { answers, recordingId } = await finished(h);
      return [`${answers}/${recordingId}`];
    },
  },
};
