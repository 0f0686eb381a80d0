import { screen } from '@testing-library/react-native';

import { launch, press, type } from './support/phone';
import { newOwner, newPerson } from './support/server';

const FIRST = 'First heir’s e-mail address';
const SECOND = 'E-mail address of heir 2';

const planOf = async owner => (await owner.api('GET', '/legacy-plans'))[0];

async function planned() {
  const [owner, verifier] = [await newOwner(), await newPerson()];
  const people = { verifierEmail: verifier.email, heirEmails: ['anna@example.org'] };
  const plan = await owner.api('PUT', `/palaces/${owner.palace.id}/legacy-plan`, people);
  return { owner, verifier, plan };
}

test('the owner names people, puts the heirs in order, and cancels after a question', async () => {
  const owner = await newOwner();
  await launch(owner, '/app/legacy');
  await screen.findByText('No plan yet');
  await type('Verifier’s e-mail address', 'vera');
  await type(FIRST, 'anna@example.org');
  await press('Add an heir');
  await type(SECOND, 'Anna@example.org');
  await press('Save the plan');
  await screen.findByText(/Type a whole e-mail address/);
  await screen.findByText('This address is already in the list.');
  await type('Verifier’s e-mail address', '');
  await type(SECOND, owner.email.toUpperCase());
  await screen.findByText(/That is your own address/);

  await type(SECOND, 'ben@example.org');
  await press(`Move up: ${SECOND}`);
  await press('Back');
  await press('Keep writing');
  await press('Save the plan');
  await screen.findByText('The plan is not complete yet');
  expect((await planOf(owner)).heirEmails).toEqual(['ben@example.org', 'anna@example.org']);

  await type('Verifier’s e-mail address', 'vera@example.org');
  await press(`Remove: ${FIRST}`);
  await press('Save the plan');
  await screen.findByText('Saved. Your plan is active.');
  await screen.findByText(/^This server only prints its e-mail/);
  expect((await planOf(owner)).heirEmails).toEqual(['anna@example.org']);

  await press('Cancel the plan');
  await press('Yes, cancel it');
  await screen.findByText('The plan is cancelled');
});

test('a verifier with no palace finds the plan on the Overview, and must declare', async () => {
  const { owner, verifier } = await planned();
  await launch(verifier);
  await press(`${owner.email}, Our Family`);
  await press('Confirm passing');
  await screen.findByText('Please tick the declaration first.');
  expect((await planOf(owner)).status).toBe('active');
  await press(/^I declare/, 'checkbox');
  await press('Confirm passing');
  await screen.findByText(/the owner has not been told and the 30 days are not running/);
});

test('the link tells someone else which address they are using', async () => {
  const { plan } = await planned();
  const other = await newPerson();
  await launch(other, `/app/verifying/${plan.id}`);
  await screen.findByText(new RegExp(`^You are signed in as ${other.email}`));
});

test('opening the app stops nothing, and "I am still here" does', async () => {
  const { owner, verifier, plan } = await planned();
  await verifier.api('POST', `/verifications/${plan.id}/confirm`, { declaration: true });
  await launch(owner);
  await screen.findByText('Are you still there?');
  expect((await planOf(owner)).status).toBe('confirmed');
  await press('I am still here');
  await press('Continue');
  expect(screen.queryByText('Are you still there?')).toBeNull();
  expect((await planOf(owner)).status).toBe('active');
});
