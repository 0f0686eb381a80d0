import { expect, type Locator, type Page } from '@playwright/test';

import type { PalaceServer } from '../../server/test/palace-server';

export const EMAIL = 'rosa@example.org';

const MOST_TAB_STOPS = 40;

interface Draft {
  photo: Buffer;
  title: string;
  story?: string;
  date?: string;
  /** A name to add on the spot. */
  person?: string;
  form?: string;
  inCorridor?: boolean;
}

/** The app's screens as a person uses them: by what things are called, with a finger or a mouse. */
export class Screens {
  constructor(
    readonly page: Page,
    private readonly hasTouch: boolean,
    readonly lastMailTo: PalaceServer['lastMailTo'],
  ) {}

  find(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.find('button', name);
  }

  field(name: string) {
    return this.find('textbox', name);
  }

  heading(name: string | RegExp) {
    return this.find('heading', name);
  }

  /** A name stands for a button. */
  async press(target: string | RegExp | Locator) {
    const control =
      typeof target === 'string' || target instanceof RegExp ? this.button(target) : target;
    await (this.hasTouch ? control.tap() : control.click());
  }

  async pressAt({ x, y }: { x: number; y: number }) {
    await (this.hasTouch ? this.page.touchscreen.tap(x, y) : this.page.mouse.click(x, y));
  }

  async tabTo(control: Locator) {
    await expect(control).toBeVisible();
    for (let stop = 0; stop < MOST_TAB_STOPS; stop++) {
      if (await control.evaluate(element => element === document.activeElement)) return;
      await this.page.keyboard.press('Tab');
    }
    throw new Error(`The Tab key never reached ${control}`);
  }

  async pressByKeys(name: string | RegExp) {
    await this.tabTo(this.button(name));
    await this.page.keyboard.press('Enter');
  }

  /** From Welcome. Gives the mail's link and code. */
  async askForMail(email = EMAIL) {
    await this.field('E-mail address').fill(email);
    await this.press('Send me a sign-in link');
    await expect(this.heading(/^(Look in the terminal|Check your e-mail)$/)).toBeVisible();
    return this.lastMailTo(email);
  }

  async signInByCode(email?: string) {
    const { code } = await this.askForMail(email);
    await this.field('Six-digit code').fill(code);
    await this.press('Sign in');
  }

  async createOurFamily() {
    await this.field('Palace name').fill('Our Family');
    await this.press(this.find('radio', /^Roots,/));
    await this.press('Create palace');
  }

  /** `open` is whatever brings up the browser's file chooser. */
  async chooseFile(buffer: Buffer, open = () => this.press('Choose a photo'), name = 'photo.jpg') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), open()]);
    await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
  }

  /** After a save, until the server has it. */
  async allSent() {
    await expect(this.page.getByText(/waiting to upload|^Uploading: /i)).toHaveCount(0);
  }

  async addName(name: string) {
    await this.press('Add a person');
    await this.field('Name').fill(name);
    await this.press(`Add “${name}”, Someone new`);
  }

  /** Fills in Add Memory, saves it, and waits until it is uploaded. */
  async hang({ photo, title, story = '', date = '', person, form, inCorridor }: Draft) {
    await this.chooseFile(photo);
    await this.field('Title').fill(title);
    await this.field('Story').fill(story);
    await this.field('Date').fill(date);
    if (person) await this.addName(person);
    if (form) await this.press(this.find('radio', form));
    if (inCorridor) await this.press(this.find('switch', 'Hang in the corridor'));
    await this.press('Save');
    await expect(this.heading('Hang a memory')).toBeHidden();
    await this.allSent();
  }
}
