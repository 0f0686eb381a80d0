/** All that the server writes for its operator. Requests are not logged, since a link holds a token. */
export interface Terminal {
  say(text: string): void;
  /** `where` is a route's pattern or a job's kind, never an address that was asked for. */
  fault(where: string, error: unknown): void;
}

export const processTerminal: Terminal = {
  say: text => process.stdout.write(`${text}\n`),
  fault: (where, error) =>
    process.stderr.write(
      `${new Date().toISOString()} Fault in ${where}: ${
        error instanceof Error ? error.stack : error
      }\n`,
    ),
};
