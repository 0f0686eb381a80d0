import { once } from 'node:events';
import { createServer, type IncomingMessage, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const REFUSALS = {
  401: 'signed_out',
  403: 'not_allowed',
  413: 'quota_exceeded',
  500: 'internal',
  503: 'busy',
};
const LATENCY_MS = 30;

/** With `lost reply` the server does the work. With `silence` it never hears, and the caller waits. */
export type Fault = keyof typeof REFUSALS | 'latency' | 'network' | 'lost reply' | 'silence';

/** Stands in front of a real server, and does to each request what `choose` says. */
export async function startFaultSwitch(serverUrl: string) {
  const proxy = createServer(async (request, reply) => {
    const { method, url, headers } = request;
    const fault = faults.choose(request);
    if (fault === 'silence') return;
    if (fault === 'network') return request.destroy();
    if (typeof fault === 'number') {
      request.resume().on('end', () => {
        reply.writeHead(fault, { 'content-type': 'application/json', 'retry-after': '1' });
        reply.end(JSON.stringify({ code: REFUSALS[fault], message: 'The fault switch' }));
      });
      return;
    }
    if (fault === 'latency') await pause(LATENCY_MS);
    faults.passed.push(request);
    const onward = forward(serverUrl + url, { method, headers, agent: false }, answer => {
      if (fault === 'lost reply') answer.resume().on('end', () => reply.destroy());
      else answer.pipe(reply.writeHead(answer.statusCode!, answer.headers));
    });
    request.pipe(onward.on('error', () => reply.destroy()));
    reply.on('close', () => onward.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const faults = {
    url: `http://localhost:${(proxy.address() as AddressInfo).port}`,
    choose: (_request: IncomingMessage): Fault | undefined => undefined,
    /** What reached the server. */
    passed: [] as IncomingMessage[],
    /** Only for the next request like this. */
    once(fault: Fault, method: string, path: string) {
      faults.choose = request => {
        if (request.method !== method || !request.url!.startsWith(path)) return undefined;
        faults.clear();
        return fault;
      };
    },
    clear() {
      faults.choose = () => undefined;
    },
    async close() {
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
  return faults;
}
