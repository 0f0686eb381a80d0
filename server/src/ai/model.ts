import pLimit from 'p-limit';
import { z } from 'zod';

import type { ModelConfig } from '../infra/config';
import type { Services } from '../services';

export interface Prompt {
  instructions: string;
  material: string;
  maxTokens: number;
  /** Of the operator's time limit, the part that this is worth waiting for. */
  shareOfTime: number;
}

const CALLS_AT_ONCE = 2;
const CALLS_WAITING = 8;
const REPLY_MAX_BYTES = 256 * 1024;

const inTurn = pLimit(CALLS_AT_ONCE);

const replySchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    }),
  ),
});

/** Its message is ours. Any other may quote the notes, the reply or the key, and is not logged. */
class ModelFailure extends Error {}

async function readReply({ body }: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > REPLY_MAX_BYTES) throw new ModelFailure('The reply is too large.');
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}

/** Reasoning comes in a field of its own, or else first, and its opening tag may be in the prompt. */
function withoutReasoning(content: string): string {
  const [answer] = content.split('</think>').slice(-1);
  return answer.split('<think>')[0].trim();
}

async function complete(model: ModelConfig, prompt: Prompt, signal: AbortSignal): Promise<string> {
  const response = await fetch(model.endpoint, {
    method: 'POST',
    signal,
    redirect: 'manual',
    headers: {
      'content-type': 'application/json',
      ...(model.key && { authorization: `Bearer ${model.key}` }),
    },
    body: JSON.stringify({
      model: model.name,
      messages: [
        { role: 'system', content: prompt.instructions },
        { role: 'user', content: prompt.material },
      ],
      max_tokens: prompt.maxTokens,
      temperature: 0.4,
      stream: false,
      // Reasoning would use up the tokens. Ollama reads the first of these, and llama.cpp the second.
      reasoning_effort: 'none',
      chat_template_kwargs: { enable_thinking: false },
    }),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new ModelFailure(`It answered ${response.status}. Check AI_URL, AI_MODEL and AI_KEY.`);
  }
  const [choice] = replySchema.parse(await readReply(response)).choices;
  if (choice?.finish_reason === 'length') throw new ModelFailure('The reply was cut short.');
  const text = withoutReasoning(choice?.message.content ?? '');
  if (!text) throw new ModelFailure('The reply is empty.');
  return text;
}

function explain(error: unknown, signal: AbortSignal): string {
  if (error instanceof ModelFailure) return error.message;
  if (signal.aborted) return 'It did not answer in time.';
  return error instanceof TypeError
    ? 'It can’t be reached at AI_URL.'
    : 'The reply is no chat completion.';
}

/** Nothing where there is no model, or it is busy or fails. The wait for a turn counts in the time limit. */
export async function askModel(
  { config: { model }, terminal }: Services,
  prompt: Prompt,
): Promise<string | undefined> {
  if (!model || inTurn.pendingCount >= CALLS_WAITING) return undefined;
  const signal = AbortSignal.timeout(Math.round(model.timeLimitMs * prompt.shareOfTime));
  const timeUp = new Promise<never>((_, reject) => signal.addEventListener('abort', reject));
  try {
    return await Promise.race([inTurn(complete, model, prompt, signal), timeUp]);
  } catch (error) {
    terminal.fault('asking the model', explain(error, signal));
    return undefined;
  }
}
