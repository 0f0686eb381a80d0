import { z } from 'zod';

export interface S3Config {
  bucketUrl: string;
  /** Empty, or ending in a slash. */
  prefix: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const ENCODING_HINT = 'In a password or key, write / as %2F, # as %23, ? as %3F and % as %25';
const S3_FORM = `must be https://KEY:SECRET@HOST/BUCKET, then /PREFIX and ?region=REGION if needed. ${ENCODING_HINT}`;

function readS3Url(address: string): S3Config | undefined {
  const { origin, pathname, username, password, searchParams } = new URL(address);
  const [bucket, ...folders] = pathname.split('/').filter(Boolean);
  if (!username || !password || !bucket || !/^[\w./-]+$/.test(pathname)) return undefined;
  try {
    return {
      bucketUrl: `${origin}/${bucket}`,
      prefix: folders.map(folder => `${folder}/`).join(''),
      region: searchParams.get('region') ?? 'us-east-1',
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    };
  } catch {
    return undefined;
  }
}

/** No message repeats the value, which holds a secret. */
export const sharedSettings = {
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: `must be postgres://USER:PASSWORD@HOST/DATABASE. ${ENCODING_HINT}`,
    })
    .optional(),
  S3_URL: z
    .url({ protocol: /^https?$/, error: S3_FORM, abort: true })
    .transform(readS3Url)
    .refine(Boolean, S3_FORM)
    .optional(),
};
