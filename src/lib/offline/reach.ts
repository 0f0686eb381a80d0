import { codeOf } from '../api/problem';

const SILENT_TOO_LONG_MS = 8000;

const listeners = new Set<() => void>();
let isSilent = false;
let answers = 0;

function report(silent: boolean): void {
  if (!silent) answers += 1;
  if (silent === isSilent) return;
  isSilent = silent;
  listeners.forEach(listener => listener());
}

/** Offline means that the server does not answer, whatever the device says of its network. */
export const isOffline = (): boolean => isSilent;

export function watchOffline(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Learns from a request whether the server can be reached. */
export async function noticingReach<Reply>(request: Reply | Promise<Reply>): Promise<Reply> {
  const answersBefore = answers;
  const timer = setTimeout(() => answers === answersBefore && report(true), SILENT_TOO_LONG_MS);
  try {
    const reply = await request;
    report(false);
    return reply;
  } catch (error) {
    report(codeOf(error) === 'network');
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
