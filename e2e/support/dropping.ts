import type { Page } from '@playwright/test';

/** Drags files or folders from the disk onto the page, as the system does. `whileOver` runs before letting go. */
export async function drop(
  page: Page,
  files: string[],
  whileOver?: () => Promise<unknown>,
): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const drag = { x: 200, y: 200, data: { items: [], files, dragOperationsMask: 1 } };
  await browser.send('Input.dispatchDragEvent', { type: 'dragEnter', ...drag });
  await browser.send('Input.dispatchDragEvent', { type: 'dragOver', ...drag });
  await whileOver?.();
  await browser.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
  await browser.detach();
}
