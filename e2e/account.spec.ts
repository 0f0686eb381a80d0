import { expect, test } from './support/fixtures';
import { markedPhoto, WIDE } from './support/pixels';
import { must } from './support/project';

const ENDED = /^You have been signed out/;
const IDLE_MS = 181 * 24 * 60 * 60 * 1000;

test('a passkey is added, signs in with no address, and once removed opens nothing', async ({
  page,
  context,
  owner,
  screens,
}) => {
  await owner.createPalace();
  const browser = await context.newCDPSession(page);
  await browser.send('WebAuthn.enable');
  const { authenticatorId } = await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const unlock = (isUserVerified: boolean) =>
    browser.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
  async function signOut() {
    await screens.press('Back');
    await screens.press('Sign out');
    await expect(screens.button('Sign in with a passkey')).toBeVisible();
    await expect(page.getByText(ENDED)).toBeHidden();
  }

  await page.goto('/app/settings');
  await screens.press(/^Passkeys,/);
  await screens.press('Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await screens.press('Add a passkey');
  await expect(page.getByRole('alert')).toHaveText(/already has a passkey/);
  await signOut();

  await unlock(false);
  await Promise.all([
    page.waitForResponse('**/passkey/begin'),
    screens.press('Sign in with a passkey'),
  ]);
  await expect(screens.button('Sign in with a passkey')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await unlock(true);
  await screens.press('Sign in with a passkey');
  await screens.press(screens.find('tab', 'Settings'));
  await expect(page.getByText(owner.user.email)).toBeVisible();

  await screens.press(/^Passkeys,/);
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await screens.press(/^Remove, Added/);
  await screens.press('Remove');
  await expect(page.getByText('No passkey yet')).toBeVisible();
  await signOut();
  await screens.press('Sign in with a passkey');
  await expect(page.getByRole('alert')).toHaveText(/no longer opens an account/);
});

test.describe('with uploads cut off', () => {
  test.use({ expectedError: /^Failed to load resource: net::ERR_/ });

  test('an expired session returns to Welcome, says why, and loses no draft or waiting memory', async ({
    page,
    server,
    owner,
    screens,
  }) => {
    const { room } = await owner.createPalace();
    await page.addInitScript(
      () => (localStorage.preferences ??= '{"state":{"prefersList":true},"version":0}'),
    );
    await page.route('**/media/upload-intent', request => request.abort());
    await page.goto(`/app/rooms/${room.id}`);
    for (const title of ['Waiting', 'Half written']) {
      await screens.press(screens.button('Hang a photo').first());
      await screens.chooseFile(await markedPhoto(WIDE));
      await screens.field('Title').fill(title);
      if (title !== 'Waiting') break;
      await screens.press('Save');
      await expect(screens.heading('Hang a memory')).toBeHidden();
    }

    await server.skipAhead(IDLE_MS);
    await page.unrouteAll();
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(page.getByText(ENDED)).toBeVisible();
    await page.goto((await screens.askForMail(owner.user.email)).link);
    await screens.press('Sign in');

    await expect(screens.field('Title')).toHaveValue('Half written');
    await screens.press('Save');
    const again = await server.signIn(owner.user.email);
    await expect
      .poll(async () =>
        must(await again.get(`/rooms/${room.id}/memories`)).map(({ title }) => title),
      )
      .toEqual(['Waiting', 'Half written']);
  });
});
