import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { PHONE } from './support/devices';
import { expect } from './support/fixtures';
import { TYPED } from './support/household';
import { loadQuestions, loadText } from './support/project';
import { findMisfits, measureText, readWords } from './support/reading';
import { test } from './support/tour';

const LEAST_PX = 18;

const textsIn = (tree: object | string): string[] =>
  typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(textsIn);

const wordsIn = (text: string) =>
  text
    .replace(/{{[^}]+}}|\S+@\S+|http\S+|\u00ad/g, '')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

const sizesOn = async (page: Page) => (await page.evaluate(measureText)).map(({ px }) => px);

test.use(PHONE);

test('check 11: with the language set to Dutch, all screens show Dutch labels', async ({
  page,
  tour,
}) => {
  const { app, wings } = await loadText('nl');
  const months = Array.from({ length: 12 }, (_, month) =>
    new Date(2000, month).toLocaleString('nl', { month: 'long' }),
  );
  const untranslated = 'English Nederlands Deutsch Français Español kB MB GB AV';
  const known = [app, wings, await loadQuestions('nl'), TYPED, months, untranslated];
  // Any other word fails, so English that was written into a screen is caught too.
  const dutch = new Set(textsIn(known).flatMap(wordsIn));
  // The product's name is the same in every language.
  const english = textsIn((await loadText('en')).app).filter(
    text => wordsIn(text).length > 1 && text !== app.common.product,
  );

  await tour('nl', async stop => {
    const foreign = (await page.evaluate(readWords)).filter(
      text => english.includes(text) || wordsIn(text).some(word => !dutch.has(word)),
    );
    expect.soft(foreign, stop).toEqual([]);
    await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
  });
});

test(`in light and dark, no screen breaks a rule of axe or has text under ${LEAST_PX} px`, async ({
  page,
  tour,
}) => {
  await tour('en', async stop => {
    for (const colorScheme of ['dark', 'light'] as const) {
      const tinted = page.locator('[style*="--background"]').first();
      const before = await tinted.getAttribute('style');
      await page.emulateMedia({ colorScheme });
      await expect(tinted).not.toHaveAttribute('style', before);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const broken = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(broken, `${stop}, ${colorScheme}`).toEqual([]);
    }
    const tooSmall = (await page.evaluate(measureText)).filter(({ px }) => px < LEAST_PX);
    expect.soft(tooSmall, stop).toEqual([]);
  });
});

test('in German at 200% on a phone, no text is cut off or lies on other text', async ({
  page,
  context,
  tour,
}) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  await tour('de', async stop => {
    expect.soft(Math.min(...(await sizesOn(page))), stop).toBe(2 * LEAST_PX);
    expect.soft(await page.evaluate(findMisfits), stop).toEqual([]);
  });
});

test('the keyboard begins at a page’s title, and goes on from where it left after Back', async ({
  page,
  owner,
  screens,
}) => {
  await owner.createPalace();
  await page.goto('/app/settings');
  await screens.pressByKeys(/^Legacy plan/);
  await expect(page.locator(':focus').getByRole('heading')).toHaveText('Legacy plan');
  await screens.pressByKeys('Back');
  await expect(screens.button(/^Legacy plan/)).toBeFocused();
});
