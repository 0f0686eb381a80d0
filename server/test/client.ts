import { smallPhoto } from './photos';

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed, when it is JSON. */
  body: any;
}

type HeaderMap = Record<string, string>;

export const tusHeaders = (offset = 0) => ({
  'tus-resumable': '1.0.0',
  'upload-offset': String(offset),
  'content-type': 'application/offset+octet-stream',
});

/** The body of a reply that has to succeed. */
export function must({ status, body, bytes }: Reply) {
  if (status >= 300) throw new Error(`${status} ${bytes}`);
  return body;
}

/** Speaks to any running server over HTTP, as the holder of `token`. */
export function client(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: object,
    headers: HeaderMap = {},
  ): Promise<Reply> {
    const isJson = body && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as Buffer<ArrayBuffer>),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const parsed =
      bytes.length && response.headers.get('content-type')?.includes('json')
        ? JSON.parse(bytes.toString())
        : undefined;
    return { status: response.status, headers: response.headers, bytes, body: parsed };
  }
  const post = (path: string, body?: object, headers?: HeaderMap) =>
    send('POST', path, body, headers);
  const intend = (palaceId: string, bytes: number, fileName = 'photo.jpg', type = 'photo') =>
    post('/media/upload-intent', { palaceId, type, bytes, fileName });

  /** Sends the whole file, and gives its `uploadId`. */
  async function upload(
    palaceId: string,
    file: Buffer,
    fileName?: string,
    type?: string,
  ): Promise<string> {
    const { uploadId, uploadUrl } = must(await intend(palaceId, file.length, fileName, type));
    must(await send('PATCH', uploadUrl, file, tusHeaders()));
    return uploadId;
  }

  async function tryToHang(
    room: { id: string; palaceId: string },
    {
      file,
      fileName,
      type,
      ...fields
    }: { file?: Buffer; fileName?: string; type?: string; [field: string]: unknown } = {},
  ) {
    const uploadId = await upload(room.palaceId, file ?? (await smallPhoto()), fileName, type);
    return post('/memories', { roomId: room.id, uploadId, ...fields });
  }

  return {
    send,
    post,
    get: (path: string, headers?: HeaderMap) => send('GET', path, undefined, headers),
    patch: (path: string, body: object) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
    intend,
    upload,
    tryToHang,
    hang: async (...args: Parameters<typeof tryToHang>) => must(await tryToHang(...args)),
    async createPalace(name = 'Our Family', theme = 'roots') {
      const palace = must(await post('/palaces', { name, theme }));
      const [wing] = palace.wings;
      const [corridor, room] = wing.rooms;
      return { palace, wing, corridor, room };
    },
  };
}

export async function signIn(
  url: string,
  email: string,
  readMail: () => { token: string } | Promise<{ token: string }>,
  locale?: string,
) {
  const { post } = client(url);
  must(await post('/auth/magic-link', { email, locale }));
  const reply = await post('/auth/magic-link/verify', { token: (await readMail()).token });
  const { token, user } = must(reply);
  const [cookie] = reply.headers.getSetCookie()[0].split(';');
  return { ...client(url, token), token, user, cookie };
}
