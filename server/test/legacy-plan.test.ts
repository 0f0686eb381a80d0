import { MOST_HEIRS } from '@palace/domain';
import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { confirm, plannedPalace, savePlan } from './handover';
import { newUser } from './visitors';
import { outcome } from './with-server';

const addresses = (count, prefix = 'heir') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}@example.org`);

test('a plan is active only with a verifier and an heir, and can be cancelled and taken up again', async () => {
  const { owner, verifier, palace, plan } = await plannedPalace();
  const save = async (...people) => must(await savePlan(owner, palace.id, ...people));
  expect(await save('', ['anna@example.org'])).toMatchObject({ id: plan.id, status: 'draft' });
  expect(outcome(await confirm(verifier, plan))).toBe('404 not_found');
  expect(await save('vera@example.org', [' '])).toMatchObject({ status: 'draft', heirEmails: [] });
  expect(outcome(await confirm(verifier, plan))).toBe('409 legacy_not_active');

  const people = [' Vera@Example.ORG', ['Ben@example.org ', '', 'vera@example.org']];
  await save(...people);
  expect(must(await owner.get('/legacy-plans'))).toMatchObject([
    {
      status: 'active',
      verifierEmail: 'vera@example.org',
      heirEmails: ['ben@example.org', 'vera@example.org'],
    },
  ]);
  expect(must(await owner.delete(`/palaces/${palace.id}/legacy-plan`)).status).toBe('cancelled');
  expect(outcome(await confirm(verifier, plan))).toBe('409 legacy_not_active');
  expect(must(await verifier.get('/verifications'))).toEqual([]);
  expect((await save(...people)).status).toBe('active');
});

test('a wrong plan is refused whole, and mails nobody', async () => {
  const { server, smtp, owner, palace, plan } = await plannedPalace();
  for (const [verifierEmail, heirEmails, refusal] of [
    ['ROSA@example.org', ['ben@example.org'], '400 legacy_self'],
    ['ben@example.org', ['carl@example.org', ' Rosa@example.org'], '400 legacy_self'],
    ['ben@example.org', ['carl@example.org', 'Carl@example.org'], '400 invalid_input'],
    ['ben', ['carl@example.org'], '400 invalid_input'],
    ['ben@example.org', addresses(MOST_HEIRS + 1), '400 invalid_input'],
  ])
    expect(outcome(await savePlan(owner, palace.id, verifierEmail, heirEmails))).toBe(refusal);
  await server.skipAhead(0);
  expect(must(await owner.get('/legacy-plans'))).toEqual([plan]);
  expect(smtp.inbox).toHaveLength(2);
});

test('each is told once, and naming is limited to 30 a day', async () => {
  const { server, smtp, owner, palace, plan, subjectsTo } = await plannedPalace();
  const name = async heirs => outcome(await savePlan(owner, palace.id, 'vera@example.org', heirs));
  for (const heirs of [addresses(10, 'a'), addresses(10, 'b'), addresses(8, 'c')])
    expect(await name(heirs)).toBe('200');
  expect(await name(['late@example.org'])).toBe('429 too_many_namings');
  expect(await name(['anna@example.org'])).toBe('200');
  await server.skipAhead(DAY_MS);
  expect(await name(['late@example.org'])).toBe('200');
  expect(subjectsTo('anna@example.org')).toEqual([expect.stringContaining('as an heir')]);
  expect(smtp.mailsTo('vera@example.org').map(({ text }) => text)).toEqual([
    expect.stringContaining(`${server.url}/app/verifying/${plan.id}`),
  ]);
});

test('being named opens nothing, and a verifier learns two names', async () => {
  const { server, owner, verifier, palace, room, plan } = await plannedPalace();
  const heir = await newUser(server, 'anna@example.org');
  must(await owner.patch('/me', { displayName: 'Rosa' }));
  expect(must(await verifier.get('/verifications'))).toEqual([
    {
      id: plan.id,
      palaceName: 'Our Family',
      ownerName: 'Rosa',
      status: 'active',
      confirmedAt: null,
      disputeEndsAt: null,
      delivery: 'mail',
    },
  ]);
  expect(outcome(await confirm(heir, plan))).toBe('404 not_found');
  for (const body of [{}, { declaration: false }])
    expect(outcome(await verifier.post(`/verifications/${plan.id}/confirm`, body))).toBe(
      '400 invalid_input',
    );
  must(await confirm(verifier, plan));
  for (const named of [verifier, heir]) {
    expect(must(await named.get('/palaces'))).toEqual([]);
    expect(must(await named.get('/legacy-plans'))).toEqual([]);
    expect(outcome(await named.get(`/palaces/${palace.id}`))).toBe('403 no_access');
    expect(outcome(await named.get(`/rooms/${room.id}/memories`))).toBe('403 no_access');
  }
});
