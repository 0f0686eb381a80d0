import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

/** For what fetch can't do: another Host, a path left as it is, an authority of our own. */
export async function rawRequest(url: string, options: https.RequestOptions = {}, json?: object) {
  const request = (url.startsWith('https') ? https : http).request(url, {
    agent: false,
    method: json ? 'POST' : 'GET',
    ...options,
  });
  if (json) request.setHeader('content-type', 'application/json');
  const [response] = (await once(request.end(json && JSON.stringify(json)), 'response')) as [
    http.IncomingMessage,
  ];
  return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}
