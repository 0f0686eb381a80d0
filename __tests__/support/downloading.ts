import { writeFile } from 'node:fs/promises';

/** What befalls the next download: `cutAt` ends it early with no error, and `stalls` never ends it. */
export const line = { cutAt: undefined, stalls: false };

/** Stands in for blob-util's `config({ path })`. */
export const configureDownload = ({ path }) => ({
  fetch(method, url, headers) {
    let report;
    let cancel;
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      const save = async reply => {
        const bytes = Buffer.from(await reply.arrayBuffer());
        await writeFile(path, bytes.subarray(0, line.cutAt));
        report(bytes.length / 2, bytes.length);
        const info = () => ({ status: reply.status, headers: Object.fromEntries(reply.headers) });
        if (!line.stalls) resolve({ info });
      };
      fetch(url, { method, headers }).then(save).catch(reject);
    });
    return Object.assign(task, { cancel, progress: (_, listener) => (report = listener) });
  },
});
