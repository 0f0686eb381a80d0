import { createHash } from 'node:crypto';

import {
  interviewSchema,
  memorySchema,
  palaceSchema,
  personSchema,
  relationSchema,
  userSchema,
} from '@palace/domain';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { CACHE_SHAPE } from './shape';

const KEPT = [
  userSchema,
  palaceSchema,
  memorySchema,
  personSchema,
  relationSchema,
  interviewSchema,
];

test('CACHE_SHAPE follows what devices keep: when this fails, give it the expected value', () => {
  const shapes = JSON.stringify(
    KEPT.map(schema => z.toJSONSchema(schema)),
    (key, value) => (key === 'pattern' ? undefined : value),
  );
  expect(CACHE_SHAPE).toBe(createHash('sha256').update(shapes).digest('hex').slice(0, 8));
});
