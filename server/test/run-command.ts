import { spawn } from 'node:child_process';
import { once } from 'node:events';

const MAIN = 'server/src/cli/main.ts';

/** The real command in a process of its own, with no settings but `env`. */
export function runCommand(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  const ended = once(child, 'close').then(([code]) => {
    hasEnded = true;
    return { code, output };
  });
  return {
    ended,
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
    async printed(pattern: RegExp) {
      while (!pattern.test(output)) {
        if (hasEnded) throw new Error(`It ended without printing ${pattern}:\n${output}`);
        await Promise.race([once(child.stdout, 'data'), ended]);
      }
      return pattern.exec(output)![0];
    },
  };
}
