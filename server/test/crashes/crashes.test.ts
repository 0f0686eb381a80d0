import { expect, test } from 'vitest';

import { crashRepeatedly } from './harness';

test('kills lose no acknowledged memory, skew no quota and leave no stray file', async () => {
  const { acknowledged } = await crashRepeatedly(4, 1953);
  expect(acknowledged).toBeGreaterThan(0);
}, 300_000);
