import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';

test.use({ ...PHONE, userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile' });

test('a phone’s browser hands a link to the app, if its server vouches for one', async ({
  page,
  context,
  screens,
  server,
}) => {
  const path = '/app/sign-in?token=abc';
  await Promise.all([page.waitForResponse('**/auth/passkey'), page.goto(path)]);
  await expect(screens.button('Sign in')).toBeVisible();
  await expect(screens.button('Open in the app')).toBeHidden();

  // Only a server behind a public address vouches.
  await context.route('**/auth/passkey', route =>
    route.fulfill({ json: { relyingParty: null, phones: ['android'] } }),
  );
  await page.reload();
  await expect(screens.button('Open in the app')).toBeVisible();
  await page.evaluate(() =>
    navigation.addEventListener('navigate', event => {
      event.preventDefault();
      document.title = event.destination.url;
    }),
  );
  await screens.press('Open in the app');
  await expect(page).toHaveTitle(`memorypalace://${new URL(server.url).host}${path}`);
});
