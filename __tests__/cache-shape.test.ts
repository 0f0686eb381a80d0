import { createHash } from 'node:crypto';

import {
  foundMemorySchema,
  palaceSchema,
  personSchema,
  relationSchema,
  userSchema,
} from '@palace/domain';
import { z } from 'zod';

import { CACHE_SHAPE } from '@/lib/offline/shape';

const fieldsOf = schema =>
  JSON.stringify(z.toJSONSchema(schema), (key, value) => (key === 'pattern' ? undefined : value));

test('CACHE_SHAPE changes with what devices keep: if this fails, give it the expected value', () => {
  const shapes = [userSchema, palaceSchema, foundMemorySchema, personSchema, relationSchema]
    .map(fieldsOf)
    .join();
  expect(CACHE_SHAPE).toBe(createHash('sha256').update(shapes).digest('hex').slice(0, 8));
});
