const REDRAW_MS = 200;
/** Where the line can't be redrawn, as in a log, each report is a new line. */
const LOG_EVERY_MS = 10_000;

export const inWords = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const inMegabytes = (bytes: number): string =>
  `${(bytes / 1e6).toLocaleString('en', { maximumSignificantDigits: 3 })} MB`;

/** Goes to the standard error, so that the standard output holds only the result. */
export class Progress {
  private doneBytes = 0;
  private shownAt = 0;

  constructor(private readonly doing: string, private readonly totalBytes: number) {
    this.add(0);
  }

  add(bytes: number): void {
    this.doneBytes += bytes;
    if (Date.now() - this.shownAt < (process.stderr.isTTY ? REDRAW_MS : LOG_EVERY_MS)) return;
    this.shownAt = Date.now();
    // Files that arrive meanwhile can take it past the total.
    this.show(Math.min(99, Math.floor((100 * this.doneBytes) / (this.totalBytes || 1))));
  }

  finish(): void {
    this.show(100);
    if (process.stderr.isTTY) process.stderr.write('\n');
  }

  private show(percent: number): void {
    // The cursor goes back to the start, so that a message of failure overwrites the line.
    const end = process.stderr.isTTY ? '\r' : '\n';
    process.stderr.write(`${this.doing}: ${percent}% of ${inMegabytes(this.totalBytes)}${end}`);
  }
}
