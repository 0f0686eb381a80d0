import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import manifest from '../../../package.json';
import { readConfig } from '../infra/config';
import { SetupError } from '../infra/refusal';
import { processTerminal as terminal } from '../infra/terminal';
import { privateAddresses } from '../lan/private-addresses';
import type { ServerOptions } from '../server';
import { demoNotice, startNotice } from './announce';

const HELP = `Usage: memory-palace [demo] [--lan]

  memory-palace        Serve your palace at http://localhost:4780
  memory-palace demo   Serve a throw-away palace of generated pictures
  memory-palace plan EMAIL free|keeper
                       Set someone’s plan

  --lan                Also serve the home network, over TLS
  --help, --version

Settings are environment variables, and each is optional:
  PORT                 The port (4780; 4781 for the demo)
  PALACE_DATA_DIR      The folder for the data
  PALACE_KEY_FILE      The master key, outside that folder
  SMTP_URL, MAIL_FROM  The mail server and the sender; without them, mail is printed here
  PUBLIC_URL           The https address of a proxy in front of this server`;

const OPTIONS = {
  lan: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

/** The web build lies beside the folder of the bundled server. */
const BUILT_WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

let closing: Promise<void> | undefined;

function onStopSignal(close: () => Promise<void>): void {
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
  const handleSignal = (): void => {
    closing ??= close().finally(() => process.exit());
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, handleSignal);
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

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (flags.help) return terminal.say(HELP);
  if (flags.version) return terminal.say(manifest.version);
  if (positionals[0] === 'plan') {
    const { setPlanByCommand } = await import('../billing/command');
    const config = readConfig(process.env, BUILT_WEB_DIR);
    return terminal.say(await setPlanByCommand(config, positionals.slice(1)));
  }
  const command = positionals.join(' ');
  if (command && command !== 'demo')
    throw new SetupError(`Unknown command "${command}".\n\n${HELP}`);

  const lanAddresses = flags.lan ? privateAddresses() : undefined;
  return (command === 'demo' ? serveDemo : serve)({ lanAddresses });
}

main().catch(error => {
  // Stopping the demo while it is being filled cuts that work short, which is no fault.
  if (closing) return;
  if (error instanceof SetupError || error.syscall) process.stderr.write(`${error.message}\n`);
  else if (error.code?.startsWith('ERR_PARSE_ARGS'))
    process.stderr.write(`${error.message.split('. ')[0]}.\n\n${HELP}\n`);
  else terminal.fault('starting', error);
  process.exit(1);
});
