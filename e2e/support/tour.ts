import type { Locale } from '@palace/domain';
import type { Locator } from '@playwright/test';

import { GUEST, test as base } from './family';
import { expect } from './fixtures';
import { furnish, TYPED } from './household';
import { markedPhoto, WIDE } from './pixels';
import { LANGUAGE_NAMES, loadText } from './project';

/** Is called on each screen and dialog, once it is there. */
type Inspect = (stop: string) => Promise<void>;

/** Matches a name that begins with this text, whatever fills its blanks. */
const starting = (text: string) =>
  new RegExp(`^${text.replace(/[.?()]/g, '\\$&').replace(/{{[^}]+}}/g, '.+')}`);

/** Sets the language in Settings, and visits every screen by the texts of that language. */
export const test = base.extend<{ tour: (locale: Locale, inspect: Inspect) => Promise<void> }>({
  tour: ({ page, screens, walk, owner, account }, provide) =>
    provide(async (locale, inspect) => {
      const { app: text } = await loadText(locale);
      const words = (shown: string) =>
        page.getByText(starting(shown)).filter({ visible: true }).first();
      const press = (name: string) => screens.press(screens.button(starting(name)).first());
      const openTab = (tab: keyof typeof text.tabs) =>
        screens.press(screens.find('tab', text.tabs[tab]));
      const goBack = () => screens.press(text.common.back);

      async function see(stop: string, sign: string | Locator) {
        await expect(typeof sign === 'string' ? words(sign) : sign, stop).toBeVisible();
        await base.step(stop, () => inspect(stop));
      }
      async function seeDialog(stop: string, opener: string) {
        await press(opener);
        await see(stop, page.getByRole('dialog').getByRole('heading').first());
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
      async function seeBehind(stop: string, opener: string, sign: string | Locator) {
        await press(opener);
        await see(stop, sign);
        await goBack();
      }

      await page.goto('/app/settings');
      await screens.press('Language, English');
      await screens.press(LANGUAGE_NAMES[locale]);
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(screens.heading(text.tabs.Settings)).toBeVisible();
      const family = await furnish(owner, await account(GUEST), locale);
      const { room } = family;

      await walk.open(room);
      await see('3D Walk', screens.button(text.walk.listView));
      await press(text.walk.listView);
      await see('List view', TYPED.otherTitle);
      await seeDialog('Go to a room', `${room.title}, ${text.walk.rooms}`);
      await press(TYPED.title);
      await see('Memory Detail', TYPED.story);
      await seeDialog('Delete a memory', text.common.delete);
      await seeBehind('Edit Memory', text.common.edit, text.form.editTitle);
      await goBack();
      await press(text.common.hangPhoto);
      await see('Add Memory', text.form.shownAs);
      await seeDialog('Choose a person', text.people.add);
      await goBack();
      await press(text.arrange.startHere);
      await screens.press(screens.find('checkbox', starting(TYPED.title)));
      await see('Arranging', text.arrange.chosen_one);
      await seeDialog('Move a memory', text.arrange.move);

      await page.goto('/app');
      await see('Palace Overview', text.verifier.listTitle);
      await seeDialog('Add a wing', text.build.addWing);
      await seeDialog('Add a room', text.build.addRoomTo);
      await seeDialog('Edit a room', text.build.editRoom);
      await press(text.find.title);
      await screens.field(text.find.label).fill(TYPED.mother);
      await see('Find', text.find.found_one);
      await goBack();
      await seeBehind('Verifier', `${TYPED.guest}, `, text.verifier.whenTitle);
      await press(text.access.of);
      await see('Room Access', TYPED.invited);
      await seeDialog('A visitor', TYPED.invited);
      await goBack();

      await openTab('People');
      await screens.press(screens.find('radio', text.tree.asTree));
      await see('Family Tree', TYPED.mother);
      await screens.press(screens.find('radio', text.walk.list));
      await see('People', TYPED.friend);
      await seeDialog('Add a person', text.people.add);
      await press(TYPED.mother);
      await see('A person', TYPED.title);
      await screens.press(screens.find('radio', text.relation.title));
      await see('Relatives', TYPED.father);
      await seeDialog('Add a relation', text.relation.add);
      await goBack();

      await openTab('Record');
      await see('Record', text.record.unfinished);

      await openTab('Settings');
      await see('Settings', text.settings.used);
      await seeDialog('Language', text.settings.language);
      await seeDialog('Upgrade', text.plan.upgrade);
      await seeBehind('Legacy Plan', text.legacy.title, text.legacy.status.active);
      await seeBehind('Export', text.export.title, text.export.ready);
      await seeBehind('Recently deleted', text.bin.title, TYPED.deletedTitle);
      await seeBehind('Passkeys', text.passkeys.title, text.passkeys.none);
      await seeBehind('Delete account', text.deletion.title, text.deletion.whatGoes);

      await page.goto(`/app/interviews/${family.interview.id}`);
      await see('Guided Interview', text.interview.place);
      await press(text.common.finish);
      await see('Finish an interview', text.finish.intro);

      await page.goto(`/app/rooms/${room.id}/shoebox`);
      await see('Shoebox', text.shoebox.invitation);

      await page.goto(`/app/rooms/${room.id}/add`);
      // A busy server leaves the memory waiting.
      await page.route('**/media/upload-intent', route => route.fulfill({ status: 429 }));
      await screens.chooseFile(await markedPhoto(WIDE), () => press(text.form.choosePhoto));
      await screens.field(text.form.title).fill(TYPED.title);
      await press(text.common.save);
      await expect(screens.heading(text.form.addTitle)).toBeHidden();
      await page.goto('/app/waiting');
      await see('Waiting', text.queue.stalled);

      await page.goto(`/app/rooms/${crypto.randomUUID()}`);
      await see('A closed door', text.common.unavailable);

      await family.inviteRosa();
      await page.goto('/app');
      await see('Invitation', text.invitation.title);

      await page.context().clearCookies();
      await page.goto('/app');
      await see('Welcome', text.welcome.emailHint);
      await screens.field(text.welcome.email).fill(TYPED.newcomer);
      await press(text.welcome.send);
      await see('The code', text.welcome.mailTitle);
      await screens.field(text.welcome.code).fill(screens.lastMailTo(TYPED.newcomer).code);
      await screens.press(text.welcome.signIn);
      await see('Create Palace', text.create.firstWing);
    }),
});
