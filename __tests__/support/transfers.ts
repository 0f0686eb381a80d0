// Stands in for blob-util's requests, with real bytes and the real server.
import { readFile, writeFile } from 'node:fs/promises';

import { isIos } from './disk';

const WRAPPED = 'ReactNativeBlobUtil-file://';

/** What befalls the next download: `cutAt` ends it early with no error, and `stalls` never ends it. */
export const line = { cutAt: undefined, stalls: false };

/** iOS puts capitals into the names of headers, and Android leaves them as they came. */
const spelled = name => (isIos() ? name.replace(/\b\w/g, letter => letter.toUpperCase()) : name);

function taskOf(work) {
  const stopping = new AbortController();
  let report;
  const task = new Promise((resolve, reject) => {
    stopping.signal.onabort = () => reject(new Error('canceled'));
    work(stopping.signal, (...counts) => report?.(...counts)).then(({ reply, text }) => {
      const headers = Object.fromEntries(
        [...reply.headers].map(([name, value]) => [spelled(name), value]),
      );
      resolve({ info: () => ({ status: reply.status, headers }), text: () => text });
    }, reject);
  });
  function watch(_, listener) {
    report = listener;
    return task;
  }
  return Object.assign(task, {
    cancel: () => stopping.abort(),
    progress: watch,
    uploadProgress: watch,
  });
}

export const blobUtil = {
  wrap: path => WRAPPED + path,

  fetch: (method, url, headers, given) =>
    taskOf(async (signal, report) => {
      const body = given?.startsWith(WRAPPED) ? await readFile(given.slice(WRAPPED.length)) : given;
      const reply = await fetch(url, { method, headers, body, signal });
      if (body) report(body.length, body.length);
      return { reply, text: await reply.text() };
    }),

  config: ({ path }) => ({
    fetch: (method, url, headers) =>
      taskOf(async (signal, report) => {
        const reply = await fetch(url, { method, headers, signal });
        const bytes = Buffer.from(await reply.arrayBuffer());
        await writeFile(path, bytes.subarray(0, line.cutAt));
        report(bytes.length / 2, bytes.length);
        return line.stalls ? new Promise(() => {}) : { reply };
      }),
  }),
};
