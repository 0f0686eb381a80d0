import fc from 'fast-check';
import { expect, test } from 'vitest';

import { must } from './client';
import { ROWS } from './route-rows';
import { type Call, furnished } from './route-rows/home';
import { serverForFile } from './with-server';

const CASES_PER_ROUTE = 40;

const server = await serverForFile();
const { paths } = must(await server.visitor.get('/openapi.json'));

const CALLS: Record<string, Call> = Object.assign(
  {},
  ...ROWS.flatMap(rows => [rows.own, rows.owned, rows.seen, rows.adding, rows.hung, rows.personal]),
);

const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '\uD800',
    '__proto__',
    "'; --",
    '../..',
    '%',
    '0000-00-00',
    'x'.repeat(30_000),
  ],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], [[]], {}],
);

/** Values of the shape that a JSON schema asks for, out to its bounds. */
function shaped(schema, ids: string[]): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(each => shaped(each, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.oneof(fc.constantFrom(...ids), fc.uuid());
  switch (schema.type) {
    case 'string':
      return fc.string({ unit: 'binary', maxLength: schema.maxLength });
    case 'integer':
    case 'number':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(shaped(schema.items, ids), { maxLength: 4 });
    case 'object':
      return fc.record(mapFields(schema, field => shaped(field, ids)));
    default:
      return awkward;
  }
}

const mapFields = (schema, change) =>
  Object.fromEntries(Object.entries(schema.properties ?? {}).map(([k, v]) => [k, change(v)]));

/** One field, with a value that fits it or one that does not. */
function oneField(fields: [string, object][], ids: string[]) {
  if (!fields.length) return fc.constant({});
  return fc.oneof(
    ...fields.map(([name, schema]) =>
      fc.oneof(shaped(schema, ids), awkward).map(value => ({ [name]: value })),
    ),
  );
}

const fieldsOf = (schema): [string, object][] =>
  (schema?.anyOf ?? [schema]).flatMap(each => Object.entries(each?.properties ?? {}));

const OPERATIONS = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { requestBody, parameters = [] }]) => ({
    route: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    body: fieldsOf(requestBody?.content['application/json'].schema),
    query: parameters.filter(each => each.in === 'query').map(each => [each.name, each.schema]),
  })),
);

test('the description has every route, and says which need no session', () => {
  expect(OPERATIONS.map(({ route }) => route)).toEqual(
    expect.arrayContaining(Object.keys(CALLS).filter(route => !route.startsWith('HEAD'))),
  );
  expect(paths['/health'].get.security).toEqual([]);
  expect(paths['/memories'].post.requestBody.content['application/json'].schema.required).toEqual([
    'roomId',
    'uploadId',
  ]);
});

test.each(OPERATIONS.filter(({ body, query }) => body.length + query.length))(
  '$route meets odd values with no fault',
  async ({ route, body, query }) => {
    const [method, pattern] = route.split(' ');
    const home = await furnished(server);
    const { owner, palace, wing, room, corridor, memory, deleted, uploadId } = home;
    const ids = [palace, wing, room, corridor, memory, deleted]
      .map(({ id }) => id)
      .concat(uploadId);
    const [path, valid] = (await CALLS[route]?.(home)) ?? [pattern.replace(/:\w+/g, palace.id)];

    const cases = fc.tuple(oneField(body, ids), oneField(query, ids));
    for (const [inBody, inQuery] of fc.sample(cases, { seed: 1, numRuns: CASES_PER_ROUTE })) {
      const address = `${path.split('?')[0]}?${String(new URLSearchParams(inQuery)).slice(
        0,
        4000,
      )}`;
      const reply = await owner.send(
        method,
        address,
        body.length ? { ...valid, ...inBody } : valid,
      );
      expect(reply.status, JSON.stringify([inBody, inQuery]).slice(0, 200)).toBeLessThan(500);
    }
  },
);
