import { createHash } from 'node:crypto';

import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pRetry from 'p-retry';

import type { BlobStore } from './blob-store';
import { Outage } from './refusal';
import type { S3Config } from './shared-config';

const RETRIES = { retries: 2, minTimeout: 200, randomize: true };
const OWNER_KEY = 'belongs-to';
/** Nothing else is listed, so nothing else is ever swept. */
const BLOB_NAME = /^[\da-f]{32}$/;

interface Listing {
  Contents?: { Key: string; LastModified: string }[];
  NextContinuationToken?: string;
}

interface Answer {
  status: number;
  body: Buffer<ArrayBuffer>;
  errorCode?: string;
}

interface Call {
  method?: 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: Buffer<ArrayBuffer>;
  /** The error codes that are an answer, and not a failure. */
  expected?: string[];
}

const xml = new XMLParser({ parseTagValue: false, isArray: tag => tag === 'Contents' });

const outage = (why: string): Outage => new Outage(`The store at S3_URL is not available: ${why}`);

export function openS3Store(
  { bucketUrl, prefix, ...credentials }: S3Config,
  waitLimitMs: number,
): BlobStore {
  const signer = new AwsClient({ ...credentials, service: 's3' });
  const folder = `${prefix}files/`;

  /** The time limit covers the body too. Of a failure only the code is told, since its text may hold our key. */
  async function callOnce(path: string, { expected, body, ...call }: Call): Promise<Answer> {
    const signed = await signer.sign(bucketUrl + path, { method: 'GET', ...call });
    const signal = AbortSignal.timeout(waitLimitMs);
    const answer = await fetch(signed, { body, signal, redirect: 'manual' })
      .then(async reply => ({ status: reply.status, body: Buffer.from(await reply.arrayBuffer()) }))
      .catch(error => Promise.reject(outage(error.cause?.code ?? error.name)));
    if (answer.status < 300) return answer;
    const errorCode = /<Code>(\w+)</.exec(answer.body.toString())?.[1] ?? '';
    if (!expected?.includes(errorCode)) throw outage(`${answer.status} ${errorCode}`.trim());
    return { ...answer, errorCode };
  }

  // Each of our calls can be repeated, since a name never gets other bytes.
  const send = (path: string, call: Call = {}): Promise<Answer> =>
    pRetry(() => callOnce(path, call), RETRIES);

  return {
    async put(name, pieces) {
      const body = Buffer.concat(pieces);
      const headers = { 'content-md5': createHash('md5').update(body).digest('base64') };
      await send(`/${folder}${name}`, { method: 'PUT', headers, body });
    },

    async get(name, { start, end }) {
      const { status, body, errorCode } = await send(`/${folder}${name}`, {
        headers: { range: `bytes=${start}-${end - 1}` },
        expected: ['NoSuchKey', 'InvalidRange'],
      });
      if (errorCode === 'NoSuchKey')
        throw Object.assign(new Error(`Blob ${name} is missing`), { code: 'ENOENT' });
      const bytes = status === 200 ? body.subarray(start, end) : body;
      if (errorCode || bytes.length < end - start) throw new Error(`Blob ${name} is cut short`);
      return bytes;
    },

    async remove(name) {
      await send(`/${folder}${name}`, { method: 'DELETE', expected: ['NoSuchKey'] });
    },

    async *list() {
      const query = new URLSearchParams({ 'list-type': '2', prefix: folder });
      for (;;) {
        const page: Listing | undefined = xml.parse(
          (await send(`?${query}`)).body,
        ).ListBucketResult;
        if (!page) throw outage('it does not answer as an S3 bucket does');
        for (const { Key, LastModified } of page.Contents ?? []) {
          const name = Key.slice(folder.length);
          if (BLOB_NAME.test(name)) yield { name, storedAt: Date.parse(LastModified) };
        }
        if (!page.NextContinuationToken) return;
        query.set('continuation-token', page.NextContinuationToken);
      }
    },

    async owner() {
      const { body, errorCode } = await send(`/${prefix}${OWNER_KEY}`, { expected: ['NoSuchKey'] });
      return errorCode ? undefined : body.toString();
    },

    async claim(owner) {
      await send(`/${prefix}${OWNER_KEY}`, {
        method: 'PUT',
        headers: { 'if-none-match': '*' },
        body: Buffer.from(owner),
        expected: ['PreconditionFailed'],
      });
    },
  };
}
