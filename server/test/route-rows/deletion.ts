import type { Rows } from './home';

export const deletion: Rows = {
  own: {
    'GET /me/deletion': () => ['/me/deletion'],
    // Everyone gets a palace of the same name, so that one request suits them all.
    'DELETE /me': async ({ others, palace }) => {
      for (const other of Object.values(others)) await other.createPalace(palace.name);
      return ['/me', { confirm: palace.name }];
    },
  },
};
