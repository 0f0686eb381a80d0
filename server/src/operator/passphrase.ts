import password from '@inquirer/password';

import { SetupError } from '../infra/refusal';
import { readTextFile } from '../infra/text-file';

const SHORTEST_CHARS = 12;
const TOO_SHORT = `The passphrase must have at least ${SHORTEST_CHARS} characters. Several words are best.`;

/** The same words give the same key, whichever keyboard or editor they came from. */
const tidied = (typed: string): string => typed.trim().normalize('NFKC');

async function ask(message: string): Promise<string> {
  if (!process.stdin.isTTY)
    throw new SetupError(
      'There is no terminal to ask for the passphrase. Set PALACE_PASSPHRASE_FILE or PALACE_PASSPHRASE.',
    );
  return tidied(await password({ message, mask: true }, { output: process.stderr }));
}

async function fromSettings(): Promise<string | undefined> {
  const { PALACE_PASSPHRASE_FILE: file, PALACE_PASSPHRASE: words } = process.env;
  if (!file) return words ? tidied(words) : undefined;
  const text = await readTextFile(file);
  // Nobody could type such a passphrase again.
  if (/[\uFFFD\0]/.test(text)) throw new SetupError(`${file} is not UTF-8 text. Save it as that.`);
  return tidied(text);
}

export const knownPassphrase = async (): Promise<string> =>
  (await fromSettings()) ?? ask('The backup’s passphrase:');

export async function newPassphrase(): Promise<string> {
  const given = await fromSettings();
  const words = given ?? (await ask('A passphrase for this backup:'));
  if (words.length < SHORTEST_CHARS) throw new SetupError(TOO_SHORT);
  if (!given && words !== (await ask('The same again:')))
    throw new SetupError('The two passphrases differ. No backup was made.');
  return words;
}
