import type { Locale } from '@palace/domain';

import type { questions as english } from './en';

export interface Question {
  /** The same in every language. */
  id: string;
  text: string;
  followUp: string;
}

export type Questions = Record<keyof typeof english, Question[]>;

const LOADERS = {
  en: () => import('./en'),
  nl: () => import('./nl'),
  de: () => import('./de'),
  fr: () => import('./fr'),
  es: () => import('./es'),
};

/** By topic, in the order in which they are asked. */
export async function loadQuestions(locale: Locale): Promise<Questions> {
  const { questions } = await LOADERS[locale]();
  const listOf = (topic: keyof Questions): Question[] =>
    Object.entries<string[]>(questions[topic]).map(([key, [text, followUp]]) => ({
      id: `${topic}-${key}`,
      text,
      followUp,
    }));
  return {
    childhood: listOf('childhood'),
    work: listOf('work'),
    love: listOf('love'),
    advice: listOf('advice'),
  };
}
