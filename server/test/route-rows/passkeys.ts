import type { Rows } from './home';

export const passkeys: Rows = {
  public: [
    'GET /.well-known/assetlinks.json',
    'GET /.well-known/apple-app-site-association',
    'GET /auth/passkey',
    'POST /auth/passkey/begin',
    'POST /auth/passkey/finish',
  ],
  proven: ['POST /passkeys/finish'],
  own: {
    'GET /passkeys': () => ['/passkeys'],
    'POST /passkeys/begin': () => ['/passkeys/begin'],
    'DELETE /passkeys/:id': h => [`/passkeys/${h.memory.id}`],
  },
};
