import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import manifest from '../../../package.json';
import { readConfig } from '../infra/config';
import { SetupError } from '../infra/refusal';
import { processTerminal as terminal } from '../infra/terminal';
import { privateAddresses } from '../lan/private-addresses';
import type { ServerOptions } from '../server';
import { demoNotice, startNotice } from './announce';
import { COMMANDS } from './commands';

const HELP = `Usage: memory-palace [demo] [--lan]

  memory-palace        Serve your palace at http://localhost:4780
  memory-palace demo   Serve a throw-away palace of generated pictures

  memory-palace backup FILE|FOLDER       Write everything to one sealed file
  memory-palace restore FILE             Put a backup on an empty machine
  memory-palace verify [FILE]            Check every stored file, or a backup
  memory-palace plan EMAIL free|keeper   Set someone’s plan

  --lan                Also serve the home network, over TLS
  --help               This text, or more about a command
  --version

Settings are environment variables, and each is optional:
  PORT                 The port (4780; 4781 for the demo)
  PALACE_DATA_DIR      The folder for the data
  PALACE_KEY_FILE      The master key, outside that folder
  SMTP_URL, MAIL_FROM  The mail server and the sender; without them, mail is printed here
  PUBLIC_URL           The https address of a proxy in front of this server
  PALACE_SIGN_UP_ONLY  Addresses that may make an account; all others must be invited
  DATABASE_URL, S3_URL PostgreSQL and a bucket, in the place of the data folder`;

const OPTIONS = {
  lan: { type: 'boolean' },
  salvage: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

/** The web build lies beside the folder of the bundled server. */
const BUILT_WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

let closing: Promise<void> | undefined;

function onStopSignal(close: () => Promise<void>): void {
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
  const handleSignal = (): void => {
    closing ??= close().finally(() => process.exit());
  };
  for (const signal of STOP_SIGNALS) process.on(signal, handleSignal);
}

// The server is imported only here, so that --help and a mistyped option answer at once.
async function serve(options: ServerOptions): Promise<void> {
  const config = readConfig(process.env, BUILT_WEB_DIR);
  const { startServer } = await import('../server');
  const server = await startServer(config, options);
  onStopSignal(server.close);
  terminal.say(startNotice(server));
}

async function serveDemo(options: ServerOptions): Promise<void> {
  const { DEMO_EMAIL, openDemo, startDemoServer } = await import('../demo/demo');
  const server = await startDemoServer(process.env, BUILT_WEB_DIR, options);
  onStopSignal(server.close);
  terminal.say('Painting the demo’s pictures…');
  const links = await openDemo(server, [
    server.url,
    ...(server.homeNetwork?.origins.slice(0, 1) ?? []),
  ]);
  terminal.say(demoNotice(server, links, DEMO_EMAIL));
}

async function operate(
  [name, ...words]: string[],
  flags: { help?: boolean; salvage?: boolean },
): Promise<void> {
  const { help, wordCounts, run } = COMMANDS[name];
  if (flags.help) return terminal.say(help);
  if (!wordCounts.includes(words.length)) throw new SetupError(help);
  // Exiting, unlike dying of the signal, lets a command remove what it left unfinished.
  for (const signal of STOP_SIGNALS) process.on(signal, () => process.exit(1));
  const { text, isTroubled } = await run(readConfig(process.env, BUILT_WEB_DIR), words, flags);
  terminal.say(text);
  if (isTroubled) process.exitCode = 2;
}

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (Object.hasOwn(COMMANDS, positionals[0])) return operate(positionals, flags);
  if (flags.help) return terminal.say(HELP);
  if (flags.version) return terminal.say(manifest.version);
  const command = positionals.join(' ');
  if (command && command !== 'demo')
    throw new SetupError(`Unknown command "${command}".\n\n${HELP}`);

  const lanAddresses = flags.lan ? privateAddresses() : undefined;
  return (command === 'demo' ? serveDemo : serve)({ lanAddresses });
}

main().catch(error => {
  // Stopping the demo while it is being filled cuts that work short, which is no fault.
  if (closing) return;
  if (['ENOSPC', 'SQLITE_FULL'].includes(error.code))
    process.stderr.write('The disk is full. Nothing is lost: make room, and try again.\n');
  else if (error instanceof SetupError || error.syscall) process.stderr.write(`${error.message}\n`);
  else if (error.code?.startsWith('ERR_PARSE_ARGS'))
    process.stderr.write(`${error.message.split('. ')[0]}.\n\n${HELP}\n`);
  else if (error.name !== 'ExitPromptError') terminal.fault('the command', error);
  process.exit(1);
});
