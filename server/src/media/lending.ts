import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';

import parseRange from 'range-parser';

import type { OpenFile } from './files';

export interface Loan {
  url: string;
  authorization: string;
  /**
   * The same server with its password, as a value for `http_proxy`. That is how ffmpeg gets the
   * password by its environment, since every user of the computer can read its arguments.
   */
  proxy: string;
}

function carries(headers: IncomingHttpHeaders, authorization: string): boolean {
  const given = Buffer.from(headers['proxy-authorization'] ?? headers.authorization ?? '');
  return (
    given.length === authorization.length && timingSafeEqual(given, Buffer.from(authorization))
  );
}

/**
 * Serves one sealed file on loopback while `work` lasts. A reader can then seek in it, as it can't in
 * a pipe, and no plain copy touches the disk.
 */
export async function lend<Result>(
  file: OpenFile,
  work: (loan: Loan) => Promise<Result>,
): Promise<Result> {
  const credentials = `palace:${randomBytes(24).toString('hex')}`;
  const authorization = `Basic ${btoa(credentials)}`;
  let readFault: unknown;

  const server = createServer(({ headers }, response) => {
    if (!carries(headers, authorization))
      return response.writeHead(407, { 'proxy-authenticate': 'Basic realm="palace"' }).end();
    const ranges = parseRange(file.bytes, headers.range ?? 'bytes=0-');
    if (!Array.isArray(ranges)) return response.writeHead(416).end();
    const [{ start, end }] = ranges;
    response.writeHead(206, {
      'accept-ranges': 'bytes',
      'content-length': end + 1 - start,
      'content-range': `bytes ${start}-${end}/${file.bytes}`,
    });
    const body = Readable.from(file.stream({ start, end: end + 1 }), { objectMode: false });
    response.on('close', () => body.destroy());
    body.on('error', error => {
      readFault = error;
      response.destroy();
    });
    return body.pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const [outcome] = await Promise.allSettled([
    work({ url: `http://${host}/`, authorization, proxy: `http://${credentials}@${host}` }),
  ]);
  server.close().closeAllConnections();
  // The reader would take a fault of our disk for the end of the file, or for damage in it.
  if (readFault) throw readFault;
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
