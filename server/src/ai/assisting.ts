import {
  type FollowUp,
  type FollowUpInput,
  type Interview,
  type Locale,
  QUESTION_MAX_CHARS,
  STORY_MAX_CHARS,
  type StoryDraft,
} from '@palace/domain';
import { loadQuestions } from '@palace/locales/questions';

import { Refusal } from '../infra/refusal';
import { showInterview } from '../interviews/views';
import type { Caller } from '../services';
import { askModel } from './model';
import { followUpPrompt, setOut, storyPrompt } from './prompts';

/** With the reply, about 4,096 tokens. Ollama drops what passes its context without saying so. */
const MATERIAL_MAX_CHARS = 8000;

async function keepersInterview(caller: Caller, id: string): Promise<Interview> {
  const interview = await showInterview(caller, id);
  if (caller.user.plan !== 'keeper')
    throw new Refusal('keeper_only', 'Follow-up questions and drafts are part of the Keeper plan.');
  return interview;
}

/** Small models put a line of their own first, or quotation marks around it. */
function questionIn(reply = ''): string | undefined {
  const line = reply.split('\n').find(each => each.includes('?'));
  if (!line || line.length > QUESTION_MAX_CHARS) return undefined;
  return line.replace(/^[-*\s"“„«]+|(?<=\?)[*\s"”“»]+$/g, '');
}

export async function askFollowUp(
  caller: Caller,
  id: string,
  { position, locale = caller.user.locale }: FollowUpInput,
): Promise<FollowUp> {
  const interview = await keepersInterview(caller, id);
  const answer = interview.answers.find(each => each.position === position);
  if (!answer) throw new Refusal('not_found', 'Save that answer first.');
  const question =
    answer.note.trim() &&
    questionIn(await askModel(caller, followUpPrompt(interview, answer, locale)));
  if (question) return { question, source: 'model' };

  const fixed = (await loadQuestions(locale))[interview.topic];
  const prepared = fixed.find(each => each.id === answer.questionId);
  return { question: prepared?.followUp ?? null, source: 'prepared' };
}

/** Notes too long for the model are set out whole, since a story from a part would drop the rest unseen. */
export async function draftStory(
  caller: Caller,
  id: string,
  locale: Locale = caller.user.locale,
): Promise<StoryDraft> {
  const interview = await keepersInterview(caller, id);
  const noted = interview.answers.filter(({ note }) => note.trim());
  const prompt = storyPrompt(interview, noted, locale);
  const fits = noted.length > 0 && prompt.material.length <= MATERIAL_MAX_CHARS;
  const story = fits && (await askModel(caller, prompt));
  return story && story.length <= STORY_MAX_CHARS
    ? { story, source: 'model' }
    : { story: setOut(noted), source: 'notes' };
}
