import { isAbsolute, join, relative, resolve, sep } from 'node:path';

import { emailField } from '@palace/domain';
import envPaths from 'env-paths';
import { z } from 'zod';

import { SetupError } from './refusal';
import { type S3Config, sharedSettings } from './shared-config';

export interface ModelConfig {
  /** Of chat completions. */
  endpoint: string;
  name?: string;
  key?: string;
  timeLimitMs: number;
}

export interface Config {
  port: number;
  listenHost: string;
  dataDir: string;
  /** What several processes share, in place of `dataDir`. */
  shared?: { databaseUrl: string; s3: S3Config; waitLimitMs: number };
  keyFile: string;
  webDir: string;
  cookieName: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** When set, only these addresses and those that are invited can make an account. */
  signUpOnly?: string[];
  ffmpegPath: string;
  model?: ModelConfig;
  /** The SHA-256 of each certificate that signs the Android app, as `AB:CD:…`. */
  androidCertificates: string[];
  appleTeamId?: string;
  /** As in android/app/build.gradle and the Xcode project. */
  phoneAppId: string;
}

/** Under the minute after which proxies give up on a reply. */
const MODEL_TIME_LIMIT_MS = 55_000;
/** The store gets three tries within that same minute. */
const STORAGE_WAIT_LIMIT_MS = 15_000;

/** People give the server's address, its base address with `/v1`, or the whole path. */
function chatEndpoint(address: string): string {
  const url = new URL(address);
  const base = url.pathname.replace(/\/+$/, '').replace(/\/chat\/completions$/, '');
  url.pathname = `${base}${/\/v\d+$/.test(base) ? '' : '/v1'}/chat/completions`;
  return url.href;
}

const settingsSchema = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(4780),
    PALACE_DATA_DIR: z.string().optional(),
    PALACE_KEY_FILE: z.string().optional(),
    PALACE_WEB_DIR: z.string().optional(),
    PALACE_LISTEN_HOST: z.string().optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https$/, error: 'must start with https://', abort: true })
      .refine(url => new URL(url).pathname === '/', 'must have no path')
      .transform(url => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: z.email('must be an e-mail address').optional(),
    PALACE_SIGN_UP_ONLY: z
      .string()
      .transform(list =>
        (list.match(/[^\s,;]+/g) ?? []).map(each => emailField.safeParse(each).data ?? ''),
      )
      .refine(emails => emails.every(Boolean), 'must be e-mail addresses, with commas between them')
      .optional(),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    AI_URL: z
      .url({ protocol: /^https?$/, error: 'must start with http:// or https://', abort: true })
      .refine(
        url => !new URL(url).username && !new URL(url).password,
        'must hold no password: use AI_KEY',
      )
      .transform(chatEndpoint)
      .optional(),
    AI_MODEL: z.string().trim().optional(),
    AI_KEY: z
      .string()
      .trim()
      .regex(/^[ -~]*$/, 'must be one line of ASCII')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform(list => list.toUpperCase().replace(/[\s:]/g, '').split(','))
      .refine(
        prints => prints.every(print => /^[\dA-F]{64}$/.test(print)),
        'must be SHA-256 fingerprints, with commas between them',
      )
      .transform(prints => prints.map(print => print.replace(/..\B/g, '$&:')))
      .default([]),
    APPLE_TEAM_ID: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[\dA-Z]{10}$/, 'must be ten letters and digits')
      .optional(),
    PHONE_APP_ID: z
      .string()
      .trim()
      .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be like org.example.palace')
      .default('app.memorypalace'),
    ...sharedSettings,
  })
  .refine(settings => settings.S3_URL || !settings.DATABASE_URL, {
    path: ['DATABASE_URL'],
    error: 'needs S3_URL, since all that share the database must share the files too',
  })
  .refine(settings => settings.DATABASE_URL || !settings.S3_URL, {
    path: ['S3_URL'],
    error: 'needs DATABASE_URL, since all that share the files must share the database too',
  })
  .refine(settings => settings.PUBLIC_URL || !settings.PALACE_LISTEN_HOST, {
    path: ['PALACE_LISTEN_HOST'],
    error: 'needs PUBLIC_URL, the address of the proxy that adds TLS',
  });

function isInside(folder: string, path: string): boolean {
  const route = relative(folder, path);
  return route.split(sep)[0] !== '..' && !isAbsolute(route);
}

/** For messages. The addresses themselves hold secrets. */
export const placeOfData = ({ shared, dataDir }: Config): string =>
  shared ? 'DATABASE_URL and S3_URL' : dataDir;

export function readConfig(env: NodeJS.ProcessEnv, builtWebDir: string): Config {
  const filled = Object.entries(env).filter(([, value]) => value);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(filled));
  if (error) {
    throw new SetupError(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  }

  const home = envPaths('family-memory-palace', { suffix: '' });
  const dataDir = resolve(settings.PALACE_DATA_DIR ?? home.data);
  const keyFile = resolve(settings.PALACE_KEY_FILE ?? join(home.config, 'master.key'));
  if (isInside(dataDir, keyFile)) {
    throw new SetupError(
      'PALACE_KEY_FILE: must be outside the data folder, or a copy of that folder could be read',
    );
  }
  const { DATABASE_URL: databaseUrl, S3_URL: s3 } = settings;
  return {
    port: settings.PORT,
    listenHost: settings.PALACE_LISTEN_HOST ?? 'localhost',
    dataDir,
    shared: databaseUrl && s3 ? { databaseUrl, s3, waitLimitMs: STORAGE_WAIT_LIMIT_MS } : undefined,
    keyFile,
    webDir: resolve(settings.PALACE_WEB_DIR ?? builtWebDir),
    cookieName: 'palace_session',
    publicUrl: settings.PUBLIC_URL,
    ffmpegPath: settings.FFMPEG_PATH,
    model: settings.AI_URL
      ? {
          endpoint: settings.AI_URL,
          name: settings.AI_MODEL,
          key: settings.AI_KEY,
          timeLimitMs: MODEL_TIME_LIMIT_MS,
        }
      : undefined,
    androidCertificates: settings.ANDROID_CERT_SHA256,
    appleTeamId: settings.APPLE_TEAM_ID,
    phoneAppId: settings.PHONE_APP_ID,
    signUpOnly: settings.PALACE_SIGN_UP_ONLY,
    smtpUrl: settings.SMTP_URL,
    mailFrom:
      settings.MAIL_FROM ?? `palace@${new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname}`,
  };
}
