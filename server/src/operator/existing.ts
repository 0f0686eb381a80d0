import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type Config, placeOfData } from '../infra/config';
import { hasSecret, holdsAnything, PROOF_ID, unlock } from '../infra/master-key';
import { pair } from '../infra/pairing';
import { SetupError } from '../infra/refusal';
import { openLockedStores, type Stores } from '../infra/stores';

/** What a command tells the operator. With `isTroubled` it did its work, and found something wrong. */
export interface Outcome {
  text: string;
  isTroubled?: boolean;
}

/** Works beside a running server. Where there is no data yet, it makes none, nor a key. */
export async function withExistingStores<Result>(
  config: Config,
  work: (stores: Stores) => Promise<Result>,
): Promise<Result> {
  const nothingThere = new SetupError(
    `There is no palace in ${placeOfData(
      config,
    )}. Give this command the settings that the server has.`,
  );
  if (!config.shared && !existsSync(join(config.dataDir, 'palace.db'))) throw nothingThere;
  const { db, blobs } = await openLockedStores(config);
  try {
    if (!(await hasSecret(db, PROOF_ID)) && !(await holdsAnything(blobs))) throw nothingThere;
    const unlocked = await unlock(db, blobs, config);
    await pair(db, blobs, config);
    return await work({ db, blobs, ...unlocked });
  } finally {
    await db.destroy();
  }
}
