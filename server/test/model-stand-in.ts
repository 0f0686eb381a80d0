import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Behaviour = (response: ServerResponse) => void;

export const says =
  (content: string | null, finishReason = 'stop', more = {}): Behaviour =>
  response => {
    const message = { role: 'assistant', content, ...more };
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: finishReason }] }));
  };

/** Answers chat completions as it is told to. It is no model, and checks nothing. */
export async function startModelStandIn() {
  const standIn = {
    url: '',
    behaviour: says(''),
    requests: [] as { url?: string; authorization?: string; body: any }[],
    close() {
      server.close().closeAllConnections();
    },
  };
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const body = await json(request).catch(() => undefined);
    standIn.requests.push({ url, authorization: headers.authorization, body });
    standIn.behaviour(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return standIn;
}
