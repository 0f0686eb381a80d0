import type { Page } from '@playwright/test';

/** Every key and text in one of the app's databases, as one string. */
export function keptOnDevice(page: Page, databaseName = 'cache') {
  return page.evaluate(async opened => {
    const answer = request =>
      new Promise<any>(done => (request.onsuccess = () => done(request.result)));
    const database = await answer(indexedDB.open(opened));
    const found = [];
    for (const name of database.objectStoreNames) {
      const table = database.transaction(name).objectStore(name);
      found.push(await Promise.all([table.getAllKeys(), table.getAll()].map(answer)));
    }
    database.close();
    return found
      .flat(2)
      .map(each => (typeof each === 'string' ? each : JSON.stringify(each)))
      .join();
  }, databaseName);
}

/** The paths of all that the service worker holds. */
export function keptByWorker(page: Page) {
  return page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });
}
