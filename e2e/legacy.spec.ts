import { PHONE } from './support/devices';
import { GUEST, test } from './support/family';
import { expect } from './support/fixtures';
import { must } from './support/project';
import { EMAIL } from './support/screens';

const DAY_MS = 86_400_000;

test.use(PHONE);

test('check 9: the verifier confirms, the owner is mailed and signs in, and the palace stays theirs', async ({
  page,
  screens,
  server,
  owner,
  guest,
  smtp,
}) => {
  const { palace } = await owner.createPalace();
  await page.goto('/app/legacy');
  await screens.field('Verifier’s e-mail address').fill(' Ben@Example.org');
  await screens.field('First heir’s e-mail address').fill('anna@example.org');
  await screens.press('Save the plan');
  await expect(page.getByText('The plan is active')).toBeVisible();
  await page.goto('about:blank');
  await page.context().clearCookies();

  await expect.poll(() => smtp.mailsTo(GUEST)).toHaveLength(1);
  await guest.page.goto(/http\S+/.exec(smtp.mailsTo(GUEST)[0].text)[0]);
  await guest.signInByCode(GUEST);
  await guest.press(guest.find('checkbox', /^I declare that Rosa has passed away/));
  await guest.press('Confirm passing');
  await expect(guest.page.getByText(/^The palace will be handed over on /)).toBeVisible();
  expect(smtp.mailsTo(EMAIL).at(-1).subject).toBe('Are you still there? About “Our Family”');
  await guest.press('Back');
  await expect(guest.button('Rosa, Our Family · A handover has begun')).toBeVisible();
  await expect(guest.find('tab', 'Settings')).toBeVisible();

  await server.skipAhead(20 * DAY_MS);
  await page.goto('/app/legacy');
  await screens.field('E-mail address').fill(EMAIL);
  await screens.press('Send me a sign-in link');
  await expect(screens.heading('Check your e-mail')).toBeVisible();
  await screens.field('Six-digit code').fill(/^\d{6}$/m.exec(smtp.mailsTo(EMAIL).at(-1).text)[0]);
  await screens.press('Sign in');
  await expect(page.getByText('The plan is active')).toBeVisible();

  await server.skipAhead(0);
  expect(smtp.mailsTo(GUEST).at(-1).subject).toBe('The handover of “Our Family” has stopped');
  await server.skipAhead(60 * DAY_MS);
  const kept = must(await owner.get(`/palaces/${palace.id}`));
  expect(kept).toMatchObject({ role: 'owner', status: 'active' });
});

test('an owner who is signed in is asked in the walk, and a relative can go past', async ({
  page,
  screens,
  owner,
  account,
}) => {
  const { palace, room } = await owner.createPalace();
  const people = { verifierEmail: GUEST, heirEmails: [GUEST] };
  const plan = must(await owner.send('PUT', `/palaces/${palace.id}/legacy-plan`, people));
  const verifier = await account(GUEST);
  must(await verifier.post(`/verifications/${plan.id}/confirm`, { declaration: true }));
  const status = async () => must(await owner.get('/legacy-plans'))[0].status;

  await page.addInitScript(() => (localStorage.preferences ??= '{"state":{"prefersList":true}}'));
  await page.goto(`/app/rooms/${room.id}`);
  await screens.press('I am someone else');
  await expect(screens.heading('Are you still there?')).toBeHidden();
  expect(await status()).toBe('confirmed');

  await page.reload();
  await screens.press('I am still here');
  await screens.press('Continue');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await status()).toBe('active');
});
