import { expect, test } from 'vitest';

import { reachOf } from './link-reach';

test.each([
  ['http://localhost:4780', 'computer'],
  ['http://127.0.0.1:4780', 'computer'],
  ['http://[::1]:4780', 'computer'],
  ['https://192.168.1.20:4781', 'home'],
  ['https://10.0.0.7', 'home'],
  ['https://172.20.3.4', 'home'],
  ['https://attic.local', 'home'],
  ['https://172.32.3.4', undefined],
  ['https://localhost.example.org', undefined],
  ['https://palace.example.org', undefined],
])('a link under %s reaches: %s', (origin, reach) => {
  expect(reachOf(`${origin}/app/invitations/1`)).toBe(reach);
});
